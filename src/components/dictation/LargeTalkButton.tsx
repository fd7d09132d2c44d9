import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { OPACITY, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { TalkGesture } from './useTalkGesture';

const DIAMETER = 88;

export function LargeTalkButton({
  isRecording,
  instruction,
  pressableProps,
}: TalkGesture): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Pressable
        {...pressableProps}
        hitSlop={SPACING.xl}
        style={({ pressed }) => [
          styles.button,
          isRecording ? styles.recording : pressed && styles.pressed,
        ]}
      >
        <Icon name="mic" size={40} color="onPrimary" />
      </Pressable>
      <AppText aria-hidden variant="labelMedium" color="textSecondary">
        {instruction}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ tones: { primary } }) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    margin: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: primary.accent,
  },
  recording: {
    boxShadow: `0 0 0 ${SPACING.md}px ${primary.tint}, 0 0 0 ${SPACING.xl}px ${primary.tint}`,
  },
  pressed: { opacity: OPACITY.pressed },
}));
