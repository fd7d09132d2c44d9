import { MAX_NOTE_LENGTH } from '@afterdial/contracts';
import { createStore, type StoreApi } from 'zustand';
import {
  commitPhrase,
  getTranscriptText,
  revisePhrase,
  type Transcript,
} from '../../domain/activities/transcript';
import type {
  SpeechEvent,
  SpeechFailure,
} from '../../services/SpeechRecognizer';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { AppDependencies } from '../AppDependencies';

const FINAL_RESULT_TIMEOUT_MS = 3000;
const SILENCE_TIMEOUT_MS = 60_000;

export type DictationFailure = SpeechFailure | 'offline' | 'silence' | 'full';

interface DictationState {
  /** "finishing" is the wait for the last result after the user has stopped. */
  status: 'idle' | 'recording' | 'finishing';
  /** The text before this recording. */
  initialText: string;
  transcript: Transcript;
  /** The input volume, from 0 to 1. */
  level: number;
  /** Why the last recording ended, unless the user ended it. */
  failure: DictationFailure | null;
}

export interface Dictation {
  store: StoreApi<DictationState>;
  /** Appends what is spoken to `initialText`, across as many recognizer sessions as it takes. */
  startRecording(initialText: string): void;
  /** Stops recording and waits for the recognizer's last result. */
  stopRecording(): void;
  /** Ends at once and keeps the words recognized so far. */
  endRecording(): void;
  clearFailure(): void;
}

export function createDictation({
  clock,
  locale,
  network,
  speechRecognizer,
  reportError,
}: AppDependencies): Dictation {
  const store = createStore<DictationState>(() => ({
    status: 'idle',
    initialText: '',
    transcript: { committedText: '', partialText: '' },
    level: 0,
    failure: null,
  }));
  let cancelSilenceTimeout: Unsubscribe | undefined;
  let cancelResultTimeout: Unsubscribe | undefined;
  let isSessionOffline = false;
  let hasLastSessionFailed = false;

  function endRecording(): void {
    const { status, transcript } = store.getState();
    if (status !== 'idle') {
      cancelSilenceTimeout?.();
      cancelResultTimeout?.();
      store.setState({ status: 'idle', transcript: commitPhrase(transcript) });
      speechRecognizer.cancelSession().catch(reportError);
    }
  }

  function failRecording(failure: DictationFailure): void {
    endRecording();
    store.setState({ failure });
  }

  function restartSilenceTimeout(): void {
    cancelSilenceTimeout?.();
    cancelSilenceTimeout = clock.setTimeout(
      () => failRecording('silence'),
      SILENCE_TIMEOUT_MS,
    );
  }

  function stopRecording(): void {
    if (store.getState().status === 'recording') {
      store.setState({ status: 'finishing', level: 0 });
      cancelSilenceTimeout?.();
      cancelResultTimeout?.();
      cancelResultTimeout = clock.setTimeout(
        () => handleSessionEnd(null),
        FINAL_RESULT_TIMEOUT_MS,
      );
      speechRecognizer.stopSession().catch(reportError);
    }
  }

  function handleResult(text: string): void {
    const { status, transcript: oldTranscript } = store.getState();
    const transcript = revisePhrase(oldTranscript, text);
    store.setState({ transcript });
    if (status !== 'recording' || transcript === oldTranscript) {
      return;
    }
    hasLastSessionFailed = false;
    restartSilenceTimeout();
    // Words past the limit stay in the text, so that the user decides what to cut.
    if (getTranscriptText(transcript).length >= MAX_NOTE_LENGTH) {
      store.setState({ failure: 'full' });
      stopRecording();
    }
  }

  function commitCurrentPhrase(): void {
    store.setState(state => ({ transcript: commitPhrase(state.transcript) }));
  }

  function handleSessionEnd(failure: SpeechFailure | null): void {
    cancelResultTimeout?.();
    commitCurrentPhrase();
    if (store.getState().status === 'finishing') {
      endRecording();
    } else if (failure && hasLastSessionFailed) {
      const needsConnection = isSessionOffline && failure !== 'microphone';
      failRecording(needsConnection ? 'offline' : failure);
    } else {
      // One failure is retried: Android can be busy after a restart, and a lost connection changes the recognizer.
      hasLastSessionFailed = failure !== null;
      startSession().catch(handleStartError);
    }
  }

  function handleEvent(event: SpeechEvent): void {
    if (store.getState().status === 'idle') {
      return;
    }
    switch (event.type) {
      case 'level':
        return store.setState({ level: event.level });
      case 'partial':
        return handleResult(event.text);
      case 'final':
        handleResult(event.text);
        return commitCurrentPhrase();
      case 'end':
        return handleSessionEnd(event.failure);
    }
  }

  async function startSession(): Promise<void> {
    isSessionOffline = !(await network.isOnline());
    if (store.getState().status !== 'recording') {
      return endRecording();
    }
    await speechRecognizer.startSession(
      {
        languageTag: locale.getLanguageTag(),
        requiresOnDevice: isSessionOffline,
      },
      handleEvent,
    );
  }

  function handleStartError(error: unknown): void {
    reportError(error);
    failRecording('recognizer');
  }

  function startRecording(initialText: string): void {
    if (store.getState().status !== 'idle') {
      // Cancelling a session that is finishing would lose its last words. Its end starts the next one.
      store.setState({ status: 'recording' });
      return restartSilenceTimeout();
    }
    if (initialText.length >= MAX_NOTE_LENGTH) {
      return failRecording('full');
    }
    hasLastSessionFailed = false;
    store.setState({
      status: 'recording',
      initialText,
      transcript: { committedText: initialText, partialText: '' },
      level: 0,
      failure: null,
    });
    restartSilenceTimeout();
    startSession().catch(handleStartError);
  }

  return {
    store,
    startRecording,
    stopRecording,
    endRecording,
    clearFailure: () => store.setState({ failure: null }),
  };
}
