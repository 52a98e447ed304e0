import { updateSettings } from '@/core/family/family-commands';
import type { Settings } from '@/core/family/family-schema';
import { useCore } from '@/state/core';

import { type Action, useAction } from './use-action';

export function useSettingsAction(): Action<[changes: Partial<Settings>]> {
  const { runCommand } = useCore();
  return useAction((changes: Partial<Settings>) => runCommand(updateSettings, changes));
}
