import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns the latest result of `fetchValue`: undefined before the first, and null after a failure. */
export function usePolledValue<Value>(
  fetchValue: () => Promise<Value>,
): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  useEffect(() => {
    function refreshValue(): void {
      fetchValue().then(setValue, () => setValue(null));
    }
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchValue]);
  return value;
}
