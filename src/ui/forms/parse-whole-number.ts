/** The code points of zero in Arabic-Indic, Persian and Devanagari, which number pads also type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

function toAsciiDigit(character: string): string {
  const digit = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).find(
    (value) => value >= 0 && value <= 9,
  );
  return digit === undefined ? character : String(digit);
}

/** Reads digits with any spaces or leading zeros. Returns `NaN` for anything else, such as "1.5". */
export function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').replace(/\s/g, '').replace(/\D/g, toAsciiDigit);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
