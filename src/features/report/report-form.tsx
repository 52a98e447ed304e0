import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { formatTaskValue } from '@/core/format/quantities';
import { getFullValueMin } from '@/core/reports/report';
import { resubmitReport, submitReport } from '@/core/reports/report-commands';
import { pickReportPhoto } from '@/core/reports/report-draft';
import type { ReportedTask, ReportFormData } from '@/core/reports/report-form';
import {
  type NewReport,
  newReportSchema,
  NOTE_MAX_LENGTH,
  QUANTITY_RANGE,
} from '@/core/reports/report-schema';
import { createResolver } from '@/features/common/form-resolver';
import { useAction } from '@/features/common/use-action';
import { WithdrawSheet } from '@/features/common/withdraw-sheet';
import { useCore } from '@/state/core';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { IconButton } from '@/ui/components/icon-button';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { FormStepperRow, FormTextField } from '@/ui/forms/form-fields';
import { Illustration } from '@/ui/illustrations/illustration';
import { PageScreen } from '@/ui/layout/page-screen';
import { Column } from '@/ui/layout/stacks';
import { DiscardGuard } from '@/ui/navigation/discard-guard';
import { useFeedback } from '@/ui/overlays/feedback';

import { PhotoField } from './photo-field';

export const REPORT_TITLE = 'Tell a parent';

function TaskHeading({ task }: { task: ReportedTask }): ReactElement {
  return (
    <Column align="center" gap="xs">
      <PictureTile name={task.icon} size={88} />
      <Text variant="headline" align="center">
        {task.title}
      </Text>
      {task.countable && <Tag label={formatTaskValue(task)} />}
    </Column>
  );
}

function getSendLabel({ valueMin }: ReportedTask, quantity: number): string {
  const isQuantityValid = newReportSchema.shape.quantity.safeParse(quantity).success;
  return isQuantityValid ? `Send for ${getFullValueMin({ valueMin, quantity })} min` : 'Send';
}

export function ReportForm({
  task,
  retryReport,
  defaultValues,
  isDraft,
}: ReportFormData): ReactElement {
  const { services, runCommand } = useCore();
  const { showCelebration } = useFeedback();
  const [phase, setPhase] = useState<'editing' | 'withdrawing' | 'finished'>('editing');
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues,
    resolver: createResolver(newReportSchema),
  });
  const { field: photo } = useController({ control, name: 'photoUri' });
  const quantity = useWatch({ control, name: 'quantity' });

  const sendAction = useAction(async (report: NewReport) => {
    Keyboard.dismiss();
    await (retryReport
      ? runCommand(resubmitReport, report.id, report)
      : runCommand(submitReport, report));
    setPhase('finished');
    showCelebration({
      picture: <Illustration name="reportSent" size={168} />,
      title: 'Sent!',
      text: 'A parent will take a look.',
    });
  });

  return (
    <PageScreen
      title={REPORT_TITLE}
      exitButton="close"
      action={
        retryReport && (
          <IconButton
            icon={TrashIcon}
            label="Take it back"
            variant="danger"
            onPress={() => setPhase('withdrawing')}
          />
        )
      }
      footer={
        <Button
          label={getSendLabel(task, quantity)}
          icon={PaperPlaneTiltIcon}
          onPress={() => void handleSubmit((report) => sendAction.run(report))()}
        />
      }
    >
      <TaskHeading task={task} />
      {retryReport && (
        <Banner
          icon={ChatCircleDotsIcon}
          title="A parent says"
          message={`“${retryReport.parentComment}”`}
        />
      )}
      {task.countable && (
        <ListCard>
          <FormStepperRow
            control={control}
            name="quantity"
            label="How many?"
            range={QUANTITY_RANGE}
          />
        </ListCard>
      )}
      <PhotoField
        fileName={photo.value}
        pickPhoto={(source) => pickReportPhoto(services, source, getValues())}
        onChange={photo.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        isOptional
        multiline
        placeholder="Anything to add?"
        characterLimit={NOTE_MAX_LENGTH}
      />
      <DiscardGuard hasChanges={isDraft || formState.isDirty} isFinished={phase === 'finished'} />
      {retryReport && phase === 'withdrawing' && (
        <WithdrawSheet
          report={retryReport}
          onWithdrawn={() => setPhase('finished')}
          onClose={() => setPhase('editing')}
        />
      )}
    </PageScreen>
  );
}
