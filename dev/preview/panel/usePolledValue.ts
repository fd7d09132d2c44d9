import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns the latest result of `fetchValue`, or undefined while the dev backend does not answer. */
export function usePolledValue<Value>(
  fetchValue: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    function refreshValue(): void {
      fetchValue().then(setValue, () => setValue(undefined));
    }
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchValue]);
  return value;
}
