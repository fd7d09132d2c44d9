import { MAX_NOTE_LENGTH } from '@afterdial/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { SIZE, SPACING } from '../../theme/tokens';
import type { DictationFailure } from '../../usecases/notes/createDictation';
import { ensurePermission } from '../../usecases/permissions/ensurePermission';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { InlineTalkButton } from './InlineTalkButton';
import { LargeTalkButton } from './LargeTalkButton';
import { LiveTranscript } from './LiveTranscript';
import { RecordingMeter } from './RecordingMeter';
import { useDictation } from './useDictation';
import { useTalkGesture } from './useTalkGesture';

const FAILURE_MESSAGES: Record<DictationFailure, string> = {
  offline: 'Needs connection. You can still type.',
  network: 'Speech recognition didn’t respond. Try again, or type.',
  microphone: 'The microphone isn’t available right now. You can still type.',
  recognizer: 'Dictation stopped working. Try again, or type.',
  silence: 'Dictation stopped after a minute of silence.',
  full: 'This note is full, so dictation stopped.',
};

const INLINE_BUTTON_HEIGHT = SIZE.touchTarget + SPACING.md;

export interface DictationLayout {
  /** "inline" has a small talk button inside the field, and "large" a round one below it. */
  layout?: 'inline' | 'large';
  minHeight?: number;
}

interface DictationFieldProps<
  Values extends FieldValues,
  Output,
> extends DictationLayout {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  placeholder?: string;
  onRecordingChange?: (isRecording: boolean) => void;
}

/** A form's note, typed or dictated. The form's value always includes the words recognized so far. */
export function DictationField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Note',
  placeholder = 'Add a note',
  layout = 'inline',
  minHeight = 96,
  onRecordingChange,
}: DictationFieldProps<Values, Output>): ReactNode {
  const dependencies = useDependencies();
  const { formatNumber } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  const dictation = useDictation(field.onChange);
  const status = useStore(dictation.store, state => state.status);
  const initialText = useStore(dictation.store, state => state.initialText);
  const transcript = useStore(dictation.store, state => state.transcript);
  const failure = useStore(dictation.store, state => state.failure);
  const isActive = status !== 'idle';
  useEffect(() => {
    onRecordingChange?.(isActive);
  }, [isActive, onRecordingChange]);

  const [hasPressedTalk, setHasPressedTalk] = useState(false);
  const startDictating = useAction(async () => {
    if (await ensurePermission(dependencies, 'microphone')) {
      dictation.startRecording(text);
    }
    setHasPressedTalk(true);
  });
  const gesture = useTalkGesture(
    status === 'recording',
    startDictating.run,
    dictation.stopRecording,
  );

  const excessLength = text.length - MAX_NOTE_LENGTH;
  return (
    <Column gap="sm" style={layout === 'large' && styles.expanded}>
      <TextField
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        multiline
        minHeight={minHeight}
        // A field that grew with the transcript would move the button under the user's finger.
        value={isActive ? initialText : text}
        readOnly={isActive}
        aria-hidden={isActive}
        onChangeText={newText => {
          field.onChange(newText);
          dictation.clearFailure();
        }}
        onBlur={field.onBlur}
        counter={
          layout === 'large' || text !== ''
            ? `${formatNumber(text.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`
            : undefined
        }
        error={
          excessLength > 0
            ? `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters. Remove ${formatNumber(excessLength)} to save.`
            : fieldState.error?.message
        }
        footer={
          <>
            {isActive && (
              <LiveTranscript
                transcript={transcript}
                bottomInset={layout === 'inline' ? INLINE_BUTTON_HEIGHT : 0}
              />
            )}
            {layout === 'inline' && <InlineTalkButton {...gesture} />}
          </>
        }
      />
      {hasPressedTalk && <PermissionNotice name="microphone" />}
      {failure && <Notice text={FAILURE_MESSAGES[failure]} />}
      {layout === 'large' && (
        <Column gap="sm" style={[styles.expanded, styles.centered]}>
          <Column gap="md" style={[styles.meter, styles.centered]}>
            {isActive && <RecordingMeter dictation={dictation} />}
          </Column>
          <LargeTalkButton {...gesture} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'flex-end' },
  meter: { minHeight: 76 },
});
