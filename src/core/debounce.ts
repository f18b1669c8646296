import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** The last value of `text` that stayed unchanged for the delay; initially empty. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timer = setTimeout(setDebouncedText, DEBOUNCE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
