import { createStore, type StoreApi } from 'zustand';
import {
  createNativeSpeechRecognizer,
  type VoiceLibrary,
} from '../../src/native/createNativeSpeechRecognizer';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { SpeechRecognizer } from '../../src/services/SpeechRecognizer';
import type { FakeNetwork } from './createFakeNetwork';
import type { FakePermissions } from './createFakePermissions';

const ERRORS = {
  android: {
    silence: { code: '7', message: '7/No match' },
    network: { code: '2', message: '2/Network error' },
    microphone: { code: '3', message: '3/Audio recording error' },
  },
  ios: {
    silence: { code: 'recognition_fail', message: '1110/No speech detected' },
    network: { code: 'recognition_fail', message: '203/Retry' },
    microphone: { code: 'audio', message: 'Session activation failed' },
  },
};

interface FakeSpeechState {
  isListening: boolean;
  hasOfflineModel: boolean;
  /** As during a phone call. */
  isMicrophoneBusy: boolean;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  store: StoreApi<FakeSpeechState>;
  /** Words spoken while no session is listening are lost. */
  speakWords(words: string): void;
  /** Android ends its session at a pause. iOS continues with a new, empty transcription. */
  pauseSpeaking(): void;
  /** Ends the session as iOS does at its time limit. */
  finishSession(): void;
}

/** Runs the real adapter on a fake of the voice library, which emits each system's own event sequence. */
export function createFakeSpeechRecognizer(
  platform: DeviceServices['platform'],
  network: FakeNetwork,
  permissions: FakePermissions,
): FakeSpeechRecognizer {
  const store = createStore<FakeSpeechState>(() => ({
    isListening: false,
    hasOfflineModel: true,
    isMicrophoneBusy: false,
  }));
  let phrase = '';
  let previousPhrase = '';
  let isOnDevice = false;

  function failSession(errorName: keyof typeof ERRORS.ios): void {
    store.setState({ isListening: false });
    voice.onSpeechError?.({ error: ERRORS[platform][errorName] });
  }

  function failUnusableSession(): void {
    const { isListening, isMicrophoneBusy } = store.getState();
    if (isListening && isMicrophoneBusy) {
      failSession('microphone');
    } else if (
      isListening &&
      !isOnDevice &&
      !network.store.getState().isOnline
    ) {
      failSession('network');
    }
  }

  function emitResult(text: string, isFinal: boolean): void {
    const event = { value: [text] };
    if (platform === 'ios') {
      voice.onSpeechResults?.(event);
      voice.onSpeechPartialResults?.(event);
      voice.onSpeechRecognized?.({ isFinal });
    } else if (isFinal) {
      voice.onSpeechEnd?.({});
      voice.onSpeechResults?.(event);
    } else {
      voice.onSpeechPartialResults?.(event);
    }
  }

  function finishSession(): void {
    if (!store.getState().isListening) {
      return;
    }
    const lastPhrase = phrase || previousPhrase;
    if (lastPhrase === '') {
      return failSession('silence');
    }
    store.setState({ isListening: false });
    emitResult(lastPhrase, true);
    if (platform === 'ios') {
      voice.onSpeechEnd?.({});
    }
  }

  const voice: VoiceLibrary = {
    async start(_locale, { REQUIRE_ON_DEVICE }) {
      permissions.assertGranted('microphone');
      phrase = '';
      previousPhrase = '';
      isOnDevice =
        store.getState().hasOfflineModel &&
        (platform === 'ios' || REQUIRE_ON_DEVICE);
      store.setState({ isListening: true });
      voice.onSpeechStart?.({});
      failUnusableSession();
    },
    stop: async () => finishSession(),
    destroy: async () => store.setState({ isListening: false }),
  };
  network.subscribe(failUnusableSession);

  return {
    ...createNativeSpeechRecognizer(voice, platform),
    store,
    finishSession,
    speakWords(words) {
      if (store.getState().isListening) {
        phrase = `${phrase} ${words}`.trim();
        voice.onSpeechVolumeChanged?.({ value: words.length });
        emitResult(phrase, false);
      }
    },
    pauseSpeaking() {
      voice.onSpeechVolumeChanged?.({ value: 0 });
      if (platform === 'android') {
        finishSession();
      } else if (store.getState().isListening && phrase !== '') {
        emitResult(phrase, true);
        previousPhrase = phrase;
        phrase = '';
      }
    },
  };
}
