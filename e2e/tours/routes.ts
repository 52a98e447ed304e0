import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');

function convertToRoute(filePath: string): string {
  const segments = filePath
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('));
  return `/${segments.join('/')}`;
}

/** The route of each screen file in app/, such as `/member/[profileId]/timer`. */
export const ROUTES = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map(convertToRoute);

export function findRoute(pathname: string): string {
  const matchingRoute = ROUTES.find((route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname),
  );
  return matchingRoute ?? '/+not-found';
}
