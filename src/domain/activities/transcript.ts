export interface Transcript {
  /** Typed text and completed phrases. The recognizer never changes it. */
  committedText: string;
  /** The recognizer's guess at the current phrase, with the space that separates it from `committedText`. */
  partialText: string;
}

export function getTranscriptText(transcript: Transcript): string {
  return transcript.committedText + transcript.partialText;
}

/** Replaces the current guess. Recognizers also report empty results, which erase nothing. */
export function revisePhrase(transcript: Transcript, text: string): Transcript {
  const phrase = text.trim();
  if (phrase === '') {
    return transcript;
  }
  const needsSpace =
    /\S$/.test(transcript.committedText) && !/^[.,;:!?](\s|$)/.test(phrase);
  return { ...transcript, partialText: needsSpace ? ` ${phrase}` : phrase };
}

export function commitPhrase(transcript: Transcript): Transcript {
  return { committedText: getTranscriptText(transcript), partialText: '' };
}
