import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { OPACITY, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { IconText } from '../ui/IconText';
import type { TalkGesture } from './useTalkGesture';

export function InlineTalkButton({
  isRecording,
  instruction,
  pressableProps,
}: TalkGesture): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.button,
        isRecording ? styles.recording : pressed && styles.pressed,
      ]}
    >
      <IconText
        icon="mic"
        text={instruction}
        variant="labelStrong"
        color={isRecording ? 'onPrimary' : 'primary'}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.tint,
  },
  recording: { backgroundColor: tones.primary.accent },
  pressed: { opacity: OPACITY.pressed },
}));
