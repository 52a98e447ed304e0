import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import type { ReactElement } from 'react';

import { getLocalDay } from '@/core/time/day';
import { useAppStatus, useDateFormatter, useFamily } from '@/state/app-status';

import { LinkRow, SettingsGroup } from './settings-group';

export function DataSettings(): ReactElement {
  const { lastBackupAt } = useFamily();
  const { timeZone } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const backupCaption =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last made ${formatDay(getLocalDay(lastBackupAt, timeZone), 'withYear')}`;

  return (
    <SettingsGroup
      title="Your data"
      footnote="Your family’s data is on this device and nowhere else. A backup is the only way to bring it back or move it."
    >
      <LinkRow
        title="Save a backup"
        caption={backupCaption}
        icon={TrayArrowDownIcon}
        tint="blue"
        href="/parent/backup"
      />
      <LinkRow
        title="Restore a backup"
        icon={ClockCounterClockwiseIcon}
        tint="blue"
        href="/parent/restore"
      />
      <LinkRow title="Photo storage" icon={ImagesIcon} tint="blue" href="/parent/storage" />
    </SettingsGroup>
  );
}
