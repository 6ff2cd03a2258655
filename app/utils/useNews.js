import { useEffect, useRef } from 'react';
import { announceShown } from './announce';

/** Has a screen reader say `text` when it changes, but not when it first appears. */
export function useNews(text) {
  const said = useRef(text);
  useEffect(() => {
    if (text && text !== said.current) announceShown(text);
    said.current = text;
  }, [text]);
}
