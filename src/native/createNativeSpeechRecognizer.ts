import type { SpeechErrorEvent, SpeechEvents } from '@react-native-voice/voice';
import { clamp } from 'es-toolkit';
import { createSerialRunner } from '../domain/createSerialRunner';
import type { PlatformName } from '../services/DeviceServices';
import type {
  SpeechEvent,
  SpeechFailure,
  SpeechRecognizer,
} from '../services/SpeechRecognizer';

/** The part of @react-native-voice/voice that the app uses. `REQUIRE_ON_DEVICE` comes from our patch. */
export interface VoiceLibrary extends SpeechEvents {
  start(
    locale: string,
    options: { REQUIRE_ON_DEVICE: boolean },
  ): Promise<unknown>;
  stop(): Promise<unknown>;
  destroy(): Promise<unknown>;
}

type SpeechListener = (event: SpeechEvent) => void;

const MAX_VOLUME = 10;

// The values of the ERROR_ constants of android.speech.SpeechRecognizer.
const ANDROID_SILENCE_CODES = ['6', '7'];
const ANDROID_NETWORK_CODES = ['1', '2', '4', '11', '12', '13'];
const ANDROID_MICROPHONE_CODES = ['3', '9'];

const IOS_SILENCE_MESSAGE_PREFIX = '1110/';
const IOS_NETWORK_CODES = ['recognition_fail'];
const IOS_MICROPHONE_CODES = ['audio', 'input', 'start_recording'];

/** Returns null for silence, which both systems report as an error. */
function convertError({ error }: SpeechErrorEvent): SpeechFailure | null {
  const { code = '', message = '' } = error ?? {};
  if (
    ANDROID_SILENCE_CODES.includes(code) ||
    message.startsWith(IOS_SILENCE_MESSAGE_PREFIX)
  ) {
    return null;
  }
  if ([...ANDROID_NETWORK_CODES, ...IOS_NETWORK_CODES].includes(code)) {
    return 'network';
  }
  return [...ANDROID_MICROPHONE_CODES, ...IOS_MICROPHONE_CODES].includes(code)
    ? 'microphone'
    : 'recognizer';
}

/** Android's session ends with its one final result. Its `onSpeechEnd` comes before that result. */
function forwardAndroidResults(
  voice: VoiceLibrary,
  emitEvent: SpeechListener,
): void {
  voice.onSpeechPartialResults = ({ value }) =>
    emitEvent({ type: 'partial', text: value?.[0] ?? '' });
  voice.onSpeechResults = ({ value }) => {
    emitEvent({ type: 'final', text: value?.[0] ?? '' });
    emitEvent({ type: 'end', failure: null });
  };
}

/** Returns the words of `text` in lower case, each followed by a space. */
function normalizeWords(text: string): string {
  return `${text.toLowerCase()} `.replace(/[\p{P}\s]+/gu, ' ');
}

/** After a pause iOS either starts with an empty text or extends the previous one, depending on its version. */
function isSamePhrase(
  textBeforePause: string,
  text: string,
  isFinal: boolean,
): boolean {
  const previousWords = normalizeWords(textBeforePause);
  const words = normalizeWords(text);
  // The end of a session repeats the last phrase. As a partial result, it was spoken twice.
  return words === previousWords ? isFinal : words.startsWith(previousWords);
}

/** iOS reports each text first, and in a second event whether a pause or the end of the session follows it. */
function forwardIosResults(
  voice: VoiceLibrary,
  emitEvent: SpeechListener,
): void {
  let text = '';
  let textBeforePause = '';
  voice.onSpeechStart = () => {
    textBeforePause = '';
  };
  voice.onSpeechResults = ({ value }) => {
    text = value?.[0] ?? '';
  };
  voice.onSpeechRecognized = ({ isFinal = false }) => {
    if (text === '') {
      return;
    }
    if (textBeforePause && !isSamePhrase(textBeforePause, text, isFinal)) {
      emitEvent({ type: 'final', text: textBeforePause });
    }
    textBeforePause = isFinal ? text : '';
    emitEvent({ type: 'partial', text });
  };
  voice.onSpeechEnd = () => emitEvent({ type: 'end', failure: null });
}

export function createNativeSpeechRecognizer(
  voice: VoiceLibrary,
  platform: PlatformName,
): SpeechRecognizer {
  const runSerially = createSerialRunner();
  let sessionListener: SpeechListener | null = null;

  function emitEvent(event: SpeechEvent): void {
    const listener = sessionListener;
    if (event.type === 'end') {
      sessionListener = null;
    }
    listener?.(event);
  }

  async function destroySession(): Promise<void> {
    sessionListener = null;
    await voice.destroy();
  }

  voice.onSpeechError = event =>
    emitEvent({ type: 'end', failure: convertError(event) });
  voice.onSpeechVolumeChanged = ({ value = 0 }) =>
    emitEvent({ type: 'level', level: clamp(value / MAX_VOLUME, 0, 1) });
  if (platform === 'ios') {
    forwardIosResults(voice, emitEvent);
  } else {
    forwardAndroidResults(voice, emitEvent);
  }

  return {
    startSession: ({ languageTag, requiresOnDevice }, listener) =>
      runSerially(async () => {
        await destroySession();
        sessionListener = listener;
        // iOS has no recognizer for a tag such as "en-DE". Without a tag it picks the user's dictation language.
        await voice.start(platform === 'ios' ? '' : languageTag, {
          REQUIRE_ON_DEVICE: requiresOnDevice,
        });
      }),
    async stopSession() {
      await runSerially(() => voice.stop());
    },
    cancelSession: () => runSerially(destroySession),
  };
}
