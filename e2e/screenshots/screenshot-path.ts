import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export function getScreenshotPath(baseName: string): string {
  return path.join(OUTPUT_DIRECTORY, `${baseName}.png`);
}
