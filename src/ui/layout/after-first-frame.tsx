import { type ReactNode, useEffect, useState } from 'react';

/** Mounts its children one frame later, so that they do not delay what is visible first. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isFrameDrawn, setIsFrameDrawn] = useState(false);

  useEffect(() => {
    const requestId = requestAnimationFrame(() => setIsFrameDrawn(true));
    return () => cancelAnimationFrame(requestId);
  }, []);

  return isFrameDrawn && children;
}
