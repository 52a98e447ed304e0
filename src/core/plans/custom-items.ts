import { isAtLimit, type LimitedFeature, type Plan } from './plan';

/** A task or a reward. Only the custom ones count towards the Free limit. */
interface CustomizableItem {
  id: string;
  isCustom: boolean;
  isReadOnly: boolean;
}

/**
 * True when the plan does not allow saving the item `itemId` as a custom one. A limit applies to
 * raising the count, never to editing a usable item that already counts.
 */
export function exceedsCustomLimit(
  plan: Plan,
  feature: LimitedFeature,
  items: CustomizableItem[],
  itemId: string,
): boolean {
  const customItems = items.filter((item) => item.isCustom);
  const storedItem = customItems.find(({ id }) => id === itemId);
  return storedItem ? storedItem.isReadOnly : isAtLimit(plan, feature, customItems.length);
}
