import { RefusalError } from '@/core/refusal';

import { filterError } from './crash-filter';

function buildError(message: string, stackLines: string[]) {
  return Object.assign(new Error(message), { stack: stackLines.join('\n') });
}

it.each([
  ['    at startTimer (address at /var/Application/1A2B/main.jsbundle:1:942)', 'startTimer:1:942'],
  ['    at forEach (native)', 'forEach:native'],
  ['    at async Object.startTimer (/Users/maya/app/timer.ts:12:3)', 'Object.startTimer:12:3'],
  ['    at /Users/maya/app/timer.ts:12:3', 'anonymous:12:3'],
])('reduces "%s" to %s', (line, expectedFrame) => {
  const error = buildError('Failed', ['Error: Failed', line]);

  expect(filterError(error).stackFrames).toEqual([expectedFrame]);
});

it('keeps the frames of an error without a message', () => {
  const error = buildError('', ['Error', '    at startTimer (main.jsbundle:1:9)']);

  expect(filterError(error).stackFrames).toEqual(['startTimer:1:9']);
});

it('omits message lines that look like stack frames', () => {
  const message = 'I helped\n    at Grandma (kitchen:4:30)';
  const error = buildError(message, [`Error: ${message}`, '    at saveTask (main.jsbundle:1:9)']);

  expect(filterError(error).stackFrames).toEqual(['saveTask:1:9']);
});

it.each([
  ['replaced', 'Save failed'],
  ['shortened', 'Failed query'],
])('omits every frame when the message was %s after the stack was captured', (_, message) => {
  const error = buildError(message, [
    'Error: Failed query',
    'params: I helped',
    '    at Grandma (kitchen:4:30)',
  ]);

  expect(filterError(error).stackFrames).toEqual([]);
});

it("keeps a refusal's code", () => {
  const error = new RefusalError({ code: 'invalidInput', message: 'Maya' });

  expect(filterError(error)).toMatchObject({
    errorClass: 'RefusalError',
    errorCode: 'invalidInput',
  });
});

it("keeps the native code of the error's cause", () => {
  const cause = Object.assign(new Error('Disk full'), { code: 'ERR_INTERNAL_SQLITE_ERROR' });

  expect(filterError(new Error('Failed query', { cause })).errorCode).toBe(cause.code);
});

it('omits free text in name and code', () => {
  const error = Object.assign(new Error('Failed'), { name: 'Maya', code: 'MAYA' });

  expect(filterError(error)).toMatchObject({ errorClass: 'Error', errorCode: null });
});

it('keeps only the type of a thrown value that is not an Error', () => {
  expect(filterError('Maya')).toEqual({ errorClass: 'string', errorCode: null, stackFrames: [] });
});
