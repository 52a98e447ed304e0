/**
 * A link from outside only opens the app: a launch goes to the start, and a running app stays on
 * its screen. iOS accepts links to the bundle identifier even though the app declares no scheme.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  // Every launch has a URL, from the home screen and Expo Go too, and must resolve to a route.
  return initial ? '/' : null;
}
