import {useEffect, useState} from 'react';

/** Whether the component has been mounted for this long. */
export function useElapsed(milliseconds) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds]);
  return hasElapsed;
}
