import { RefusalError } from './refusal';
import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  dayRangeSchema,
  findInputError,
  parseInput,
  weekdaysSchema,
} from './validation';

describe('createRequiredTextSchema', () => {
  const schema = createRequiredTextSchema(3, 'Enter a name.');

  it('trims before it counts', () => {
    expect(parseInput(schema, '  Ada\n')).toBe('Ada');
  });

  it('counts an emoji as one character', () => {
    expect(parseInput(schema, '🦊🐻🦉')).toBe('🦊🐻🦉');
  });

  it('removes NUL characters', () => {
    expect(parseInput(schema, 'A\0da\0')).toBe('Ada');
  });

  it.each([
    ['Maya', 'Use 3 characters or fewer.'],
    ['🦊🐻🦉🐸', 'Use 3 characters or fewer.'],
    ['  ', 'Enter a name.'],
    ['\0 ', 'Enter a name.'],
  ])('refuses %j', (text, message) => {
    expect(findInputError(schema, text)).toBe(message);
  });
});

describe('createWholeNumberSchema', () => {
  const schema = createWholeNumberSchema({ min: 1, max: 10 });

  it.each([1, 10])('accepts %d', (value) => {
    expect(parseInput(schema, value)).toBe(value);
  });

  it.each([0, 11, 1.5, NaN, Infinity, '5', null])('refuses %p and names the range', (value) => {
    const message = 'Enter a whole number from 1 to 10.';

    expect(() => parseInput(schema, value)).toThrow(
      new RefusalError({ code: 'invalidInput', message }),
    );
  });
});

it.each([
  ['2027-01-04', '2027-01-04', undefined],
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'Choose a year or less.'],
  ['2027-01-05', '2027-01-04', 'The last day is before the first.'],
  ['2027-02-29', '2027-03-01', 'Choose a date.'],
  ['', '2027-03-01', 'Choose a date.'],
])('gives the day range %j to %j the error %p', (startDay, endDay, message) => {
  expect(findInputError(dayRangeSchema, { startDay, endDay })).toBe(message);
});

it('requires at least one weekday', () => {
  expect(findInputError(weekdaysSchema, [])).toBe('Choose at least one day.');
});
