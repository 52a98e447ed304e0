import { parseWholeNumber } from './parse-whole-number';

describe('parseWholeNumber', () => {
  it.each([
    ['surrounding spaces', ' 15 ', 15],
    ['leading zeros', '007', 7],
    ['a space between digit groups', '1 200', 1200],
    ['a no-break space between digit groups', '1\u00a0200', 1200],
    ['full-width digits', '３０', 30],
    ['Arabic-Indic digits', '٤٥', 45],
  ])('reads a number with %s', (_description, text, expectedValue) => {
    expect(parseWholeNumber(text)).toBe(expectedValue);
  });

  it.each(['', '1.5', '1,5', '-5', '1e3', '0x10', 'ten'])('returns NaN for "%s"', (text) => {
    expect(parseWholeNumber(text)).toBeNaN();
  });
});
