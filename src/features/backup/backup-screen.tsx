import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';

import { createBackup, shareBackup } from '@/core/backup/create-backup';
import { useInlineAction } from '@/features/common/use-action';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { ListRow } from '@/ui/components/list-row';
import { PageIntro } from '@/ui/components/page-intro';
import { Illustration } from '@/ui/illustrations/illustration';
import { PageScreen } from '@/ui/layout/page-screen';
import { useFeedback } from '@/ui/overlays/feedback';

import { ProgressScreen } from './progress-screen';
import { useBackupDateFormat } from './use-backup-date-format';
import { useProgress } from './use-progress';

const TITLE = 'Backup';

function BackupFacts(): ReactElement {
  const { lastBackupAt } = useFamily();
  const formatBackupDate = useBackupDateFormat();
  const hasBackup = lastBackupAt !== null;

  return (
    <ListCard>
      <ListRow
        leading={
          <IconTile icon={ClockCounterClockwiseIcon} tint={hasBackup ? 'primary' : 'yellow'} />
        }
        title={hasBackup ? 'Last backup' : 'No backup yet'}
        caption={hasBackup ? formatBackupDate(lastBackupAt) : 'Save one away from this device'}
      />
      {hasBackup && (
        <ListRow
          leading={<IconTile icon={ExportIcon} tint="yellow" />}
          title="Is it saved?"
          caption="Check that the file is where you sent it"
        />
      )}
      <ListRow
        leading={<IconTile icon={FileZipIcon} tint="blue" />}
        title="Everything in one file"
        caption="Profiles, minutes, tasks, rewards, rules, history and photos"
      />
      <ListRow
        leading={<IconTile icon={LockKeyIcon} tint="purple" />}
        title="Keep it private"
        caption="Your PIN isn’t in it, but anyone with the file can see the rest"
      />
    </ListCard>
  );
}

export function BackupScreen(): ReactElement {
  const core = useCore();
  const { runWithSystemOverlay } = useParentMode();
  const { showSuccess } = useFeedback();
  const { percent, runTask, cancelTask } = useProgress();
  const { errorMessage, ...saveAction } = useInlineAction(async () => {
    const completion = await runTask((onProgress) => createBackup(core, onProgress));
    // After a lock during the last step, the share sheet would open over Child Mode.
    if (completion && !completion.signal.aborted) {
      await runWithSystemOverlay(() => shareBackup(core, completion.result));
      // The share sheet does not report a cancellation, so the toast cannot say "saved".
      showSuccess('Backup made. Keep it somewhere safe.');
    }
  });

  if (percent !== null) {
    return (
      <ProgressScreen
        title={TITLE}
        heading="Making your backup"
        percent={percent}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <PageScreen
      title={TITLE}
      footer={
        <Button
          label="Save a backup"
          icon={ExportIcon}
          isBusy={saveAction.isPending}
          onPress={saveAction.run}
        />
      }
    >
      {errorMessage !== undefined && (
        <Banner tone="error" title="No backup was saved" message={errorMessage} />
      )}
      <PageIntro
        picture={errorMessage === undefined && <Illustration name="backup" size={160} />}
        title="Keep a safe copy"
        message="Your family’s minutes live on this device. Nothing is stored anywhere else."
      />
      <BackupFacts />
    </PageScreen>
  );
}
