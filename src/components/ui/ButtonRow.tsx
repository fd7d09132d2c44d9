import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Flex';

/** Buttons side by side while their labels fit. Otherwise the last, which is the main one, is on top. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" style={styles.row}>
      {Children.map(children, button =>
        button ? <View style={styles.button}>{button}</View> : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
