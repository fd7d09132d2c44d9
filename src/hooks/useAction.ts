import { useRef, useState } from 'react';
import { getUserMessage, UserError } from '../domain/UserError';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while an earlier run is in progress, so a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Turns async work into an event handler. A failure goes to `showError`, by default a snackbar. */
export function useAction<Arguments extends unknown[]>(
  work: (...actionArguments: Arguments) => Promise<unknown>,
  showError?: (message: string) => void,
): Action<Arguments> {
  const { reportError } = useDependencies();
  const { showMessage } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that comes before the next render.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    if (!(error instanceof UserError)) {
      reportError(error);
    }
    (showError ?? showMessage)(getUserMessage(error));
  }

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    work(...actionArguments)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
