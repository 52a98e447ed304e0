import { AVATAR_NAMES, COLOUR_NAMES } from '@/core/pictures';
import type { ProfileInput } from '@/core/profiles/profile-schema';

/** Returns the first of `options` that occurs least often in `usedValues`. */
function findLeastUsed<Value>(options: readonly Value[], usedValues: Value[]): Value {
  const countUses = (option: Value): number => usedValues.filter((used) => used === option).length;
  return options.reduce((leastUsed, option) =>
    countUses(option) < countUses(leastUsed) ? option : leastUsed,
  );
}

/** Builds a blank profile with an avatar and a colour that set it apart from `profiles`. */
export function buildNewProfile(id: string, profiles: ProfileInput[]): ProfileInput {
  const usedAvatars = profiles.map(({ avatar }) => avatar);
  const usedColours = profiles.map(({ colour }) => colour);
  return {
    id,
    name: '',
    avatar: findLeastUsed(AVATAR_NAMES, usedAvatars),
    colour: findLeastUsed(COLOUR_NAMES, usedColours),
  };
}
