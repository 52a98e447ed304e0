import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { listExceptionRanges } from '@/core/rules/exception-ranges';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import type { DayRange } from '@/core/time/day';
import { describeOwner } from '@/features/common/calendar/rule-set-display';
import { useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ActionLabel } from '@/ui/components/action-label';
import { ListCard } from '@/ui/components/card';
import { ButtonRow } from '@/ui/components/list-row';

import { ExceptionTile } from './exception-tile';

interface ExceptionListProps {
  ruleConfig: RuleConfig;
  /** Replaces the caret of each row. */
  actionLabel?: string;
  onPress: (range: DayRange) => void;
}

export function ExceptionList({
  ruleConfig,
  actionLabel,
  onPress,
}: ExceptionListProps): ReactElement {
  const { formatDayRange } = useDateFormatter();
  const profiles = useUsableProfiles();

  return (
    <ListCard>
      {listExceptionRanges(ruleConfig).map(({ ruleSetId, ...range }) => {
        const ruleSet = ruleConfig.ruleSets.find(({ id }) => id === ruleSetId);
        return (
          <ButtonRow
            key={range.startDay}
            leading={<ExceptionTile ruleSet={ruleSet} />}
            title={formatDayRange(range)}
            caption={
              ruleSet ? joinCaption(ruleSet.name, describeOwner(ruleSet, profiles)) : 'No allowance'
            }
            trailing={actionLabel !== undefined && <ActionLabel label={actionLabel} />}
            onPress={() => onPress(range)}
          />
        );
      })}
    </ListCard>
  );
}
