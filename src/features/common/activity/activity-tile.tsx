import { ArrowBendDownRightIcon } from 'phosphor-react-native/src/icons/ArrowBendDownRight';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PlusMinusIcon } from 'phosphor-react-native/src/icons/PlusMinus';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';

import type { HistoryRow } from '@/core/history/history-queries';
import type { LedgerEntryType } from '@/core/ledger/ledger-entry';
import { IconTile, type IconTileProps } from '@/ui/components/icon-tile';
import { PictureTile } from '@/ui/components/picture-tile';

const TYPE_TILES: Record<LedgerEntryType, IconTileProps> = {
  earn: { icon: CheckCircleIcon, tint: 'green' },
  toToday: { icon: ArrowsLeftRightIcon, tint: 'blue' },
  toBank: { icon: ArrowsLeftRightIcon, tint: 'blue' },
  toReserve: { icon: GiftIcon, tint: 'pink' },
  reserveSpend: { icon: GiftIcon, tint: 'pink' },
  reserveRefund: { icon: GiftIcon, tint: 'pink' },
  timerUse: { icon: TimerIcon, tint: 'yellow' },
  timerReturn: { icon: TimerIcon, tint: 'yellow' },
  allowance: { icon: SunIcon, tint: 'orange' },
  carryOver: { icon: ArrowBendDownRightIcon, tint: 'purple' },
  expire: { icon: MoonStarsIcon, tint: 'neutral' },
  adjust: { icon: PlusMinusIcon, tint: 'green' },
};

export function ActivityTile({ row, size }: { row: HistoryRow; size?: number }): ReactElement {
  if (row.reversedEntryId !== null) {
    return <IconTile icon={ArrowCounterClockwiseIcon} tint="neutral" size={size} />;
  }
  return row.icon ? (
    <PictureTile name={row.icon} size={size} />
  ) : (
    <IconTile {...TYPE_TILES[row.type]} size={size} />
  );
}
