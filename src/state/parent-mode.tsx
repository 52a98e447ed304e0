import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { createParentLock, type ParentLock } from '@/core/pin/parent-lock';

import { useRequiredContext } from './required-context';
import { useServices } from './services';
import { useAppStateChange } from './use-app-state-change';

type ParentMode = ParentLock & { isUnlocked: boolean };

const ParentModeContext = createContext<ParentMode | null>(null);

export function useParentMode(): ParentMode {
  return useRequiredContext(ParentModeContext, 'ParentModeProvider');
}

export function ParentModeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const [parentLock] = useState(() => createParentLock(clock, setIsUnlocked));
  const parentMode = useMemo(() => ({ ...parentLock, isUnlocked }), [parentLock, isUnlocked]);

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
