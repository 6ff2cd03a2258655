import { MINUTE } from '@freelancer-client-work/rules';
import { useEffect, useState } from 'react';

/** The time, renewed each minute, so that "5 min ago" keeps up. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
