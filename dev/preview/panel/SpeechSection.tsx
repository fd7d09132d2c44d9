import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelCheckbox, PanelSection } from './controls';

const WORD_INTERVAL_MS = 150;
const DEFAULT_SCRIPT =
  'Walked both clinic sites. They want six cold-storage units before the March opening. Send the updated quote by Friday.';

export function SpeechSection({
  device: { speechRecognizer },
}: PreviewEnvironment): ReactNode {
  const { store } = speechRecognizer;
  const { isListening, hasOfflineModel, isMicrophoneBusy } = useStore(store);
  const [script, setScript] = useState(DEFAULT_SCRIPT);
  const [wordIndex, setWordIndex] = useState(0);
  const word = script.match(/\S+/g)?.[wordIndex];

  useEffect(() => {
    if (!isListening || word === undefined) {
      return;
    }
    const timer = setTimeout(() => {
      speechRecognizer.speakWords(word);
      if (word.endsWith('.')) {
        speechRecognizer.pauseSpeaking();
      }
      setWordIndex(wordIndex + 1);
    }, WORD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isListening, speechRecognizer, word, wordIndex]);

  // The delay tells the end of a recording from a restart of the recognizer.
  useEffect(() => {
    if (isListening) {
      return;
    }
    const timer = setTimeout(() => setWordIndex(0), WORD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isListening]);

  return (
    <PanelSection title="Speech">
      <p className="hint">
        The app hears this while it records. A period is a pause.
      </p>
      <textarea
        aria-label="Spoken words"
        value={script}
        onChange={event => setScript(event.target.value)}
      />
      <PanelCheckbox
        label="Offline language installed"
        isChecked={hasOfflineModel}
        onChange={isChecked => store.setState({ hasOfflineModel: isChecked })}
      />
      <PanelCheckbox
        label="Another app is recording"
        isChecked={isMicrophoneBusy}
        onChange={isChecked => store.setState({ isMicrophoneBusy: isChecked })}
      />
    </PanelSection>
  );
}
