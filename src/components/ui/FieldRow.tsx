import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Column, Row } from './Flex';

/** Form fields of equal width side by side, or one below the other with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  if (useHasLargeText()) {
    return <Column gap="lg">{children}</Column>;
  }
  return (
    <Row gap="sm" style={styles.row}>
      {Children.map(children, field =>
        field ? <Column isFlexible>{field}</Column> : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
