import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format/quantities';
import type { RestDaysByProfileId } from '@/core/streaks/family-rest-days';
import { setRestDays } from '@/core/streaks/rest-days';
import { addDays, type Day, type DayRange, listDays } from '@/core/time/day';
import { SelectionFooter } from '@/features/common/calendar/selection-summary';
import { useRangeSelection } from '@/features/common/calendar/use-range-selection';
import { ProfileChips } from '@/features/common/profile-chips';
import { PageFallback } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useUsableProfiles } from '@/state/profiles';
import { useRestDays } from '@/state/streaks';
import { Button } from '@/ui/components/button';
import { Text } from '@/ui/components/text';
import { Illustration } from '@/ui/illustrations/illustration';
import { PageScreen } from '@/ui/layout/page-screen';
import { Column, Row } from '@/ui/layout/stacks';
import { useFeedback } from '@/ui/overlays/feedback';

import { RestDayPicker } from './rest-day-picker';
import { StreakCard } from './streak-card';

const MAX_OFFSET_DAY_COUNT = 365;

interface RangeButtonsProps {
  /** For each selected day, the number of selected profiles that have it as a rest day. */
  restDayProfileCounts: number[];
  profileCount: number;
  onChange: (isRestDay: boolean) => void;
}

function RangeButtons({
  restDayProfileCounts,
  profileCount,
  onChange,
}: RangeButtonsProps): ReactElement {
  return (
    <Row wrap gap="xs">
      {restDayProfileCounts.some((count) => count > 0) && (
        <Button
          label="Unmark"
          variant="secondary"
          onPress={() => onChange(false)}
          style={{ flexGrow: 1 }}
        />
      )}
      {restDayProfileCounts.some((count) => count < profileCount) && (
        <Button
          label={`Mark ${formatCount(restDayProfileCounts.length, 'day')}`}
          onPress={() => onChange(true)}
          style={{ flexGrow: 1 }}
        />
      )}
    </Row>
  );
}

interface RestDaysEditorProps {
  selectableRange: DayRange;
  restDays: RestDaysByProfileId;
}

function RestDaysEditor({ selectableRange, restDays }: RestDaysEditorProps): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const selection = useRangeSelection();
  const usableProfiles = useUsableProfiles();
  const [profileId, setProfileId] = useState(usableProfiles[0]?.id);
  const selectedProfile = usableProfiles.find(({ id }) => id === profileId);
  const profiles = selectedProfile ? [selectedProfile] : usableProfiles;
  const profileIds = profiles.map(({ id }) => id);

  const changeAction = useAction(async (changedRange: DayRange, isRestDay: boolean) => {
    await runCommand(setRestDays, { ...changedRange, profileIds, isRestDay });
    selection.clearRange();
    const subject = changedRange.startDay === changedRange.endDay ? 'Rest day' : 'Rest days';
    showSuccess(`${subject} ${isRestDay ? 'marked' : 'removed'}`);
  });

  function listRestDayProfileNames(day: Day): string[] {
    return profiles.filter(({ id }) => restDays.get(id)?.has(day)).map(({ name }) => name);
  }

  const { range } = selection;
  const footer = range && (
    <SelectionFooter selection={selection}>
      <RangeButtons
        restDayProfileCounts={listDays(range).map((day) => listRestDayProfileNames(day).length)}
        profileCount={profiles.length}
        onChange={(isRestDay) => changeAction.run(range, isRestDay)}
      />
    </SelectionFooter>
  );

  return (
    <PageScreen title="Rest days" footer={footer}>
      <Row gap="sm">
        <Illustration name="restDay" size={56} />
        <Column fill>
          <Text color="textSecondary">Unwell or away? A rest day keeps a streak going.</Text>
        </Column>
      </Row>
      <ProfileChips
        label="Who is resting?"
        role="radio"
        selectedIds={selectedProfile ? profileIds : []}
        onPress={setProfileId}
        onPressEveryone={() => setProfileId(undefined)}
      />
      <StreakCard profileIds={profileIds} />
      <RestDayPicker
        selectableRange={selectableRange}
        selection={selection}
        profileCount={profiles.length}
        listRestDayProfileNames={listRestDayProfileNames}
        onChange={changeAction.run}
      />
    </PageScreen>
  );
}

export function RestDaysScreen(): ReactElement {
  const { today } = useAppStatus();
  const selectableRange = {
    startDay: addDays(today, -MAX_OFFSET_DAY_COUNT),
    endDay: addDays(today, MAX_OFFSET_DAY_COUNT),
  };
  const restDaysQuery = useRestDays(selectableRange);

  return restDaysQuery.data ? (
    <RestDaysEditor selectableRange={selectableRange} restDays={restDaysQuery.data} />
  ) : (
    <PageFallback title="Rest days" query={restDaysQuery} />
  );
}
