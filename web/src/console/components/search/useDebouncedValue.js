import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that typing makes one request. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
