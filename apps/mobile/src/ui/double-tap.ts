import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True just after the component mounts or `subject` changes. A press then is the second half of a
 * double tap on whatever was in its place.
 */
export function useIsWithinDoubleTap(subject: string | number = ''): boolean {
  const [settledSubject, setSettledSubject] = useState<string | number>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledSubject(subject), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [subject]);

  return settledSubject !== subject;
}
