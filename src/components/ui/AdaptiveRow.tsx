import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Column, Row } from './Flex';

interface AdaptiveRowProps {
  children: ReactNode;
  trailing: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts `trailing` beside `children`, or below them with large text. */
export function AdaptiveRow({
  children,
  trailing,
  style,
}: AdaptiveRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="sm" style={style}>
      <Column gap="xs" isFlexible>
        <Column>{children}</Column>
        {hasLargeText && trailing ? <Row>{trailing}</Row> : null}
      </Column>
      {!hasLargeText && trailing ? (
        <Row style={styles.trailing}>{trailing}</Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '60%' },
});
