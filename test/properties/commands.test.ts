import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { COMMAND_NAMES } from './commands';

const CORE_DIRECTORY = path.join(__dirname, '../../src/core');
const COMMAND_NAME_PATTERN = /(?<=export (?:async )?function )\w+(?=\([^)]*: CommandContext\b)/g;

/** These take a `CommandContext`, but run only as a part of other commands. */
const INTERNAL_FUNCTION_NAMES = [
  'deletePhotoAfterCommit',
  'insertReport',
  'syncTimerNotifications',
  'updateReport',
];

/** These write with a plain `Context`, because a rollover calls them too. */
const PLAIN_CONTEXT_COMMAND_NAMES = ['saveEntitlement'];

function listExportedCommandNames() {
  return readdirSync(CORE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(CORE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(COMMAND_NAME_PATTERN) ?? [])
    .filter((name) => !INTERNAL_FUNCTION_NAMES.includes(name));
}

it('lists every command that core exports', () => {
  const expectedNames = [...listExportedCommandNames(), ...PLAIN_CONTEXT_COMMAND_NAMES];

  expect([...COMMAND_NAMES].sort()).toEqual(expectedNames.sort());
});
