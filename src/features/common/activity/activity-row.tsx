import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinCaption } from '@/core/format/phrases';
import type { HistoryRow } from '@/core/history/history-queries';
import {
  type Audience,
  describeHistoryRow,
  formatRowMinutes,
  formatRowTime,
  isCredit,
} from '@/core/history/history-wording';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { ListRow } from '@/ui/components/list-row';
import { Text } from '@/ui/components/text';
import { Touchable } from '@/ui/motion/touchable';

import { ActivityTile } from './activity-tile';

const PICTURE_SIZE = 40;
/** Applies to a row that opens its details, where the whole text is shown. */
const MAX_CAPTION_LINE_COUNT = 3;

interface ActivityRowProps {
  row: HistoryRow;
  audience?: Audience;
  /** The feed has no day headings, so its rows name their day. They also show avatars. */
  isInFeed?: boolean;
  onPress?: (row: HistoryRow) => void;
}

export function ActivityRow({
  row,
  audience = 'parent',
  isInFeed = false,
  onPress,
}: ActivityRowProps): ReactElement {
  const { timeZone, today } = useAppStatus();
  const dateFormatter = useDateFormatter();
  const { data: profiles = [] } = useProfiles();
  const isProfileShown = audience === 'parent' && profiles.length > 1;
  const profile = isProfileShown ? profiles.find(({ id }) => id === row.profileId) : undefined;
  const { title, detail } = describeHistoryRow(row, audience);
  const day = isInFeed && row.day !== today && dateFormatter.formatRelativeDay(row.day, 'medium');
  const caption = joinCaption(
    profile?.name,
    day,
    formatRowTime(row, dateFormatter, timeZone),
    detail,
  );
  const minutes = formatRowMinutes(row);
  const label = joinCaption(title, `${minutes} min`, caption);

  const content = (
    <ListRow
      title={title}
      caption={caption}
      maxCaptionLineCount={onPress ? MAX_CAPTION_LINE_COUNT : undefined}
      leading={
        isInFeed && profile ? (
          <Avatar profile={profile} size={PICTURE_SIZE} />
        ) : (
          <ActivityTile row={row} size={PICTURE_SIZE} />
        )
      }
      trailing={
        <Text variant="heading" color={isCredit(row) ? 'primary' : 'text'} tabular>
          {minutes}
        </Text>
      }
    />
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress(row)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}
