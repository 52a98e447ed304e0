import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import { listExceptionRanges } from '@/core/rules/exception-ranges';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import type { DayRange } from '@/core/time/day';
import { describeOwner } from '@/features/common/calendar/rule-set-display';
import { useAction } from '@/features/common/use-action';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useUsableProfiles } from '@/state/profiles';
import { Button } from '@/ui/components/button';
import { useFeedback } from '@/ui/overlays/feedback';
import { OptionSheet } from '@/ui/overlays/option-sheet';

import { ExceptionTile } from './exception-tile';
import { useRemoveExceptions } from './use-remove-exceptions';

interface ExceptionSheetProps {
  range: DayRange;
  ruleConfig: RuleConfig;
  onChanged: () => void;
  onClose: () => void;
}

/** Assigns a rule set or no allowance to the days of `range`, or removes their exceptions. */
export function ExceptionSheet({
  range: { startDay, endDay },
  ruleConfig,
  onChanged,
  onClose,
}: ExceptionSheetProps): ReactElement {
  const { runCommand } = useCore();
  const { today } = useAppStatus();
  const { formatDayRange } = useDateFormatter();
  const { showSuccess } = useFeedback();
  const profiles = useUsableProfiles();
  const removeAction = useRemoveExceptions(onChanged);
  const saveAction = useAction(async (ruleSetId: string | null) => {
    await runCommand(saveCalendarExceptions, { startDay, endDay, ruleSetId });
    onChanged();
    showSuccess('Exception saved');
  });

  const overlappingExceptions = listExceptionRanges(ruleConfig).filter(
    (exception) => exception.startDay <= endDay && startDay <= exception.endDay,
  );
  const enclosingException = overlappingExceptions.find(
    (exception) => exception.startDay <= startDay && endDay <= exception.endDay,
  );
  const familyScope = profiles.length > 1 && 'for everyone';
  const options = [
    {
      value: null,
      label: 'No allowance',
      caption: joinCaption('Carried-over minutes stay', familyScope),
      leading: <ExceptionTile />,
    },
    ...ruleConfig.ruleSets.map((ruleSet) => ({
      value: ruleSet.id,
      label: ruleSet.name,
      caption: joinCaption(
        `${ruleSet.allowanceMin} min`,
        describeOwner(ruleSet, profiles) ?? familyScope,
      ),
      leading: <ExceptionTile ruleSet={ruleSet} />,
    })),
  ];

  return (
    <OptionSheet
      title={formatDayRange({ startDay, endDay })}
      caption={startDay === today ? 'Today’s allowance, once given, stays.' : 'Which rules apply?'}
      options={options}
      value={enclosingException?.ruleSetId}
      onSelect={saveAction.run}
      onClose={onClose}
    >
      {overlappingExceptions.length > 0 && (
        <Button
          label={overlappingExceptions.length === 1 ? 'Remove exception' : 'Remove exceptions'}
          variant="plainDanger"
          onPress={() => removeAction.run({ startDay, endDay })}
        />
      )}
    </OptionSheet>
  );
}
