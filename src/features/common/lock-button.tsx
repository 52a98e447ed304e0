import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { useParentMode } from '@/state/parent-mode';
import { HeaderButton } from '@/ui/components/header-button';

export function LockButton(): ReactElement {
  const { lock } = useParentMode();
  return <HeaderButton label="Lock" icon={LockSimpleIcon} onPress={lock} />;
}
