/** Gives "Maya", "Maya and Theo" or "Maya, Theo and Ada". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts of a caption with a middle dot, leaving out the empty ones. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
