import { getRefusal } from '@/core/refusal';
import type { CrashPayload } from '@/core/services/telemetry';

type FilteredError = Pick<CrashPayload, 'errorClass' | 'errorCode' | 'stackFrames'>;

/** The codes of Expo modules, React Native and SQLite, such as `ERR_INTERNAL_SQLITE_ERROR`. */
const ERROR_CODE_PATTERN = /^(?:ERR|E|SQLITE)_[A-Z_]+$/;
/** Hermes replaces the middle of a long stack with a line that starts with `... skipping`. */
const STACK_LINE_PATTERN = /^ {4}(?:at|\.{3} skipping) /;
const FUNCTION_NAME_PATTERN = /^ {4}at (?:async |new )?([\w$.<>]+) \(/;
const POSITION_PATTERN = /:(\d+:\d+)\)?$/;

function getErrorCode(error: unknown): string | null {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : null;
}

/**
 * Returns the lines of `stack` below its `Name: message` header, or none if its end is uncertain.
 * The header is removed by length: `message` can hold a note whose lines look like stack frames.
 */
function listStackLines({ stack = '', message }: Error): string[] {
  const [name = ''] = stack.split(/[:\n]/, 1);
  const header = message === '' ? `${name}\n` : `${name}: ${message}\n`;
  if (!stack.startsWith(header)) {
    return [];
  }
  const lines = stack.slice(header.length).trimEnd().split('\n');
  // Any other line means that `message` was shortened after `stack` was captured.
  return lines.every((line) => STACK_LINE_PATTERN.test(line)) ? lines : [];
}

/** Reduces `line` to `functionName:line:column`. The app is one bundle, so no file is named. */
function formatStackFrame(line: string): string {
  const functionName = FUNCTION_NAME_PATTERN.exec(line)?.[1] ?? 'anonymous';
  const position = POSITION_PATTERN.exec(line)?.[1] ?? 'native';
  return `${functionName}:${position}`;
}

/** Copies the allow-listed parts of `error`. Its message is not one: it can hold bound SQL values. */
export function filterError(error: unknown): FilteredError {
  if (!(error instanceof Error)) {
    return { errorClass: typeof error, errorCode: null, stackFrames: [] };
  }
  return {
    // Unlike the writable `error.name`, the constructor's name always comes from source code.
    errorClass: error.constructor.name,
    errorCode: getRefusal(error)?.code ?? getErrorCode(error) ?? getErrorCode(error.cause),
    stackFrames: listStackLines(error).map(formatStackFrame),
  };
}
