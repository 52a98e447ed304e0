import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { Tag } from '@/ui/components/tag';

export function ReadOnlyTag(): ReactElement {
  return <Tag label="Read-only" icon={LockSimpleIcon} tint="neutral" />;
}
