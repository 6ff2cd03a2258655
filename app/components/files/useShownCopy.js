import { useEffect } from 'react';
import { useStore } from '../../utils/useStore';

/** The `{ uri, progress, error }` of a file's copy, which loads while this component is shown. */
export function useShownCopy(copy) {
  useEffect(() => copy?.show(), [copy]);
  return useStore(copy);
}
