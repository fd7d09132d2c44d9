import { useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_DELAY_MS = 200;
/** How far a finger can drift from the button before the hold ends. */
const HOLD_RETENTION_OFFSET = 200;

export interface TalkGesture {
  isRecording: boolean;
  /** What the user does next, such as "Release to stop". */
  instruction: string;
  pressableProps: PressableProps;
}

/** A hold records until its release. A tap, which is all that a screen reader can send, starts or stops. */
export function useTalkGesture(
  isRecording: boolean,
  onStart: () => void,
  onStop: () => void,
): TalkGesture {
  const [isHeld, setIsHeld] = useState(false);
  const stopInstruction = isHeld ? 'Release to stop' : 'Tap to stop';
  const instruction = isRecording ? stopInstruction : 'Hold to talk';
  return {
    isRecording,
    instruction,
    pressableProps: {
      role: 'button',
      'aria-label': instruction,
      accessibilityHint: isRecording
        ? undefined
        : 'Or double-tap to start dictating, and again to stop.',
      cancelable: false,
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: HOLD_RETENTION_OFFSET,
      onPress: () => (isRecording ? onStop() : onStart()),
      onLongPress() {
        setIsHeld(true);
        onStart();
      },
      onPressOut() {
        if (isHeld) {
          setIsHeld(false);
          onStop();
        }
      },
    },
  };
}
