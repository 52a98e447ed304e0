import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { formatBytes, formatCount } from '@/core/format/quantities';
import {
  PHOTO_AGES,
  type PhotoAge,
  type PhotoTotal,
  type PhotoUsage,
  removeOldPhotos,
} from '@/core/storage/photo-usage';
import { PageFallback } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { usePhotoUsage } from '@/state/storage';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { ChoiceRow } from '@/ui/forms/choice-row';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';
import { Column } from '@/ui/layout/stacks';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

const TITLE = 'Photo storage';

const AGE_LABELS: Record<PhotoAge, string> = {
  year: 'a year',
  threeMonths: '3 months',
  month: 'a month',
  week: 'a week',
};

function describeTotal({ photoCount, sizeBytes }: PhotoTotal): string {
  return photoCount === 0
    ? 'No photos'
    : joinCaption(formatCount(photoCount, 'photo'), formatBytes(sizeBytes));
}

function UsageCard({ usage }: { usage: PhotoUsage }): ReactElement {
  return (
    <SummaryCard accessible>
      <Column>
        <Text variant="overline" color="onSummaryAccent">
          Space used
        </Text>
        <Text variant="amount" color="onSummary">
          {formatBytes(usage.sizeBytes)}
        </Text>
        <Text color="onSummary">{formatCount(usage.photoCount, 'photo')}, only on this device</Text>
      </Column>
    </SummaryCard>
  );
}

function RemoveButton({ age, total }: { age: PhotoAge; total: PhotoTotal }): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(total.photoCount, 'photo');

  const removeAction = useAction(async () => {
    setIsConfirming(false);
    await runCommand(removeOldPhotos, age);
    showSuccess(`${countText} removed`);
  });

  return (
    <>
      <Button
        label={total.photoCount === 0 ? 'No photos that old' : `Remove ${countText}`}
        disabled={total.photoCount === 0}
        isBusy={removeAction.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${countText}?`}
          message={`This frees ${formatBytes(total.sizeBytes)} and can’t be undone. The reports, notes and minutes stay.`}
          confirmLabel="Remove photos"
          isDestructive
          onConfirm={removeAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function StorageScreen(): ReactElement {
  const query = usePhotoUsage();
  const [selectedAge, selectAge] = useState<PhotoAge>('threeMonths');
  const usage = query.data;

  if (!usage) {
    return <PageFallback title={TITLE} query={query} />;
  }
  if (usage.photoCount === 0) {
    return (
      <PageScreen title={TITLE}>
        <EmptyState
          illustration="caughtUp"
          title="No photos stored"
          message="When reports come with photos, you’ll see how much space they use here."
        />
      </PageScreen>
    );
  }
  return (
    <PageScreen
      title={TITLE}
      footer={<RemoveButton age={selectedAge} total={usage.removableByAge[selectedAge]} />}
    >
      <UsageCard usage={usage} />
      <Section title="Free up space">
        <ListCard>
          {PHOTO_AGES.map((age) => (
            <ChoiceRow
              key={age}
              role="radio"
              title={`Older than ${AGE_LABELS[age]}`}
              caption={describeTotal(usage.removableByAge[age])}
              isSelected={age === selectedAge}
              onPress={() => selectAge(age)}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="textSecondary">
          Reports that are waiting for your review or for another try keep their photos.
        </Text>
      </Section>
    </PageScreen>
  );
}
