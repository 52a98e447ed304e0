import type { Icon } from 'phosphor-react-native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

import { type TimeOfDay, TIMES_OF_DAY } from '@/core/tasks/task';

interface TimeOfDayDisplay {
  label: string;
  icon: Icon;
}

export const TIME_OF_DAY_DISPLAY: Record<TimeOfDay, TimeOfDayDisplay> = {
  morning: { label: 'Morning', icon: SunHorizonIcon },
  afternoon: { label: 'Afternoon', icon: SunIcon },
  evening: { label: 'Evening', icon: MoonStarsIcon },
  anyTime: { label: 'Any time', icon: ClockIcon },
};

/** Groups `items` in the order of the day, leaving out the empty groups. */
export function groupByTimeOfDay<Item>(
  items: Item[],
  getTimeOfDay: (item: Item) => TimeOfDay,
): (TimeOfDayDisplay & { items: Item[] })[] {
  return TIMES_OF_DAY.map((timeOfDay) => ({
    ...TIME_OF_DAY_DISPLAY[timeOfDay],
    items: items.filter((item) => getTimeOfDay(item) === timeOfDay),
  })).filter((group) => group.items.length > 0);
}
