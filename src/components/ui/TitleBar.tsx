import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  /** A form or a picker has a cross in place of the back arrow. */
  isModal?: boolean;
  action?: ReactNode;
  onClose: () => void;
}

export function TitleBar({
  title,
  isModal,
  action,
  onClose,
}: TitleBarProps): ReactNode {
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onClose}
      />
      <AppText
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.title, !action && styles.shrinkable]}
      >
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
});
