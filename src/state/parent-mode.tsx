import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { createParentLock, type ParentLock } from '@/core/pin/parent-lock';

import { useRequiredContext } from './required-context';
import { useServices } from './services';
import { useAppStateChange } from './use-app-state-change';

interface ParentMode extends ParentLock {
  isUnlocked: boolean;
  /** For code that continues after an `await`, when the rendered `isUnlocked` may be stale. */
  getIsUnlocked: () => boolean;
}

const ParentModeContext = createContext<ParentMode | null>(null);

export function useParentMode(): ParentMode {
  return useRequiredContext(ParentModeContext, 'ParentModeProvider');
}

export function ParentModeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const [parentLock] = useState(() => createParentLock(clock, setIsUnlocked));
  const isUnlockedRef = useRef(isUnlocked);
  const parentMode = useMemo(
    () => ({ ...parentLock, isUnlocked, getIsUnlocked: () => isUnlockedRef.current }),
    [parentLock, isUnlocked],
  );

  useEffect(() => {
    isUnlockedRef.current = isUnlocked;
  }, [isUnlocked]);
  useEffect(() => parentLock.lock, [parentLock]);
  useAppStateChange((status) => {
    if (status === 'background') {
      parentLock.handleBackground();
    } else if (status === 'active') {
      parentLock.handleForeground();
    }
  });

  return <ParentModeContext value={parentMode}>{children}</ParentModeContext>;
}
