import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import type { ReactElement } from 'react';

import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { PageScreen } from '@/ui/layout/page-screen';

import { BackupSummaryView } from './backup-summary-view';
import { ProgressScreen } from './progress-screen';
import type { Restore } from './use-restore';

export const RESTORE_TITLE = 'Restore a backup';

interface RestorePageProps {
  restore: Restore;
  /** Called when the parent accepts the backup that is shown. */
  onContinue: () => void;
}

/** Shows the request for a file, then the backup's summary, then the progress of its restore. */
export function RestorePage({ restore, onContinue }: RestorePageProps): ReactElement {
  const { backup, errorMessage, progress, pickAction } = restore;

  if (progress.percent !== null) {
    return (
      <ProgressScreen
        title={RESTORE_TITLE}
        heading="Bringing it all back"
        percent={progress.percent}
        onCancel={progress.cancelTask}
      />
    );
  }

  const pickProps = { isBusy: pickAction.isPending, onPress: pickAction.run };
  const footer = backup ? (
    <>
      <Button label="Restore this backup" disabled={pickAction.isPending} onPress={onContinue} />
      <Button {...pickProps} label="Choose another file" variant="plain" size="small" />
    </>
  ) : (
    <Button {...pickProps} label="Choose a backup file" icon={FolderOpenIcon} />
  );

  return (
    <PageScreen title={RESTORE_TITLE} footer={footer}>
      {errorMessage !== undefined && (
        <Banner tone="error" title="Nothing on this device was changed" message={errorMessage} />
      )}
      {backup ? (
        <BackupSummaryView summary={backup.summary} />
      ) : (
        <EmptyState
          illustration="backup"
          title="Bring it all back"
          message="Choose the file made by “Save a backup”. You’ll see what’s in it first."
        />
      )}
    </PageScreen>
  );
}
