import { useEffect, useState } from 'react';
import { MINUTE } from '#rules/time.js';

/** The time, renewed every minute, for texts that age. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
