import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { getTranscriptText } from '../../domain/activities/transcript';
import { useDependencies } from '../../hooks/useDependencies';
import {
  createDictation,
  type Dictation,
} from '../../usecases/notes/createDictation';

/** Passes the whole text to `onChangeText` after every result. Recording ends when the user leaves the screen or the app. */
export function useDictation(onChangeText: (text: string) => void): Dictation {
  const dependencies = useDependencies();
  const { lifecycle } = dependencies;
  const [dictation] = useState(() => createDictation(dependencies));
  const reportText = useEffectEvent(onChangeText);

  useEffect(
    () =>
      dictation.store.subscribe(({ transcript }, previousState) => {
        if (transcript !== previousState.transcript) {
          reportText(getTranscriptText(transcript));
        }
      }),
    [dictation],
  );
  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state !== 'active') {
          dictation.endRecording();
        }
      }),
    [dictation, lifecycle],
  );
  useFocusEffect(useCallback(() => dictation.endRecording, [dictation]));

  return dictation;
}
