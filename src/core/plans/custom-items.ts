import { isAtLimit, type LimitedFeature, type Plan } from './plan';

/** A task or a reward. Only the custom ones count towards the Free limit. */
interface CustomizableItem {
  id: string;
  isCustom: boolean;
  isReadOnly: boolean;
}

/** A new item is custom, and renaming a bundled one makes it custom. */
export function isCustomAfterSave(
  storedItem: CustomizableItem | undefined,
  isRenamed: boolean,
): boolean {
  return !storedItem || storedItem.isCustom || isRenamed;
}

/**
 * True when `plan` does not allow saving the item with `id`. A limit applies to raising the count
 * of custom items, never to editing a usable item that already counts.
 */
export function exceedsCustomLimit(
  plan: Plan,
  feature: LimitedFeature,
  items: CustomizableItem[],
  { id, isRenamed }: { id: string; isRenamed: boolean },
): boolean {
  const storedItem = items.find((item) => item.id === id);
  if (storedItem?.isCustom) {
    return storedItem.isReadOnly;
  }
  const customCount = items.filter((item) => item.isCustom).length;
  return isCustomAfterSave(storedItem, isRenamed) && isAtLimit(plan, feature, customCount);
}
