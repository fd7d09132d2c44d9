/** "network" also covers a language that has no on-device model. */
export type SpeechFailure = 'network' | 'microphone' | 'recognizer';

export type SpeechEvent =
  /** The current guess at the phrase being spoken. It replaces the previous guess. */
  | { type: 'partial'; text: string }
  /** The phrase is complete, and the next result starts a new one. `text` can be empty. */
  | { type: 'final'; text: string }
  /** The input volume, from 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'end'; failure: SpeechFailure | null };

export interface SpeechSessionOptions {
  languageTag: string;
  requiresOnDevice: boolean;
}

/** The system ends a session by itself: Android after a short silence, iOS after about a minute. */
export interface SpeechRecognizer {
  /** Replaces the current session. `listener` receives no event after "end". */
  startSession(
    options: SpeechSessionOptions,
    listener: (event: SpeechEvent) => void,
  ): Promise<void>;
  /** Stops recording. The last result and "end" usually follow, but the system does not guarantee it. */
  stopSession(): Promise<void>;
  /** Releases the microphone and reports no further event. */
  cancelSession(): Promise<void>;
}
