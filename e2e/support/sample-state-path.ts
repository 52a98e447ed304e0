import path from 'node:path';

// An export empties dev/dist, so a saved state is never older than the build that reads it.
const STATE_DIRECTORY = path.join(__dirname, '../../dev/dist/sample-states');

export function getSampleStatePath(sampleName: string): string {
  return path.join(STATE_DIRECTORY, `${sampleName}.json`);
}
