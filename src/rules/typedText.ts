const PRINTABLE_ASCII = /^[ -~]*$/;
/** Direction marks, zero-width spaces, fillers and control characters, but not tabs or line breaks. */
const INVISIBLE =
  /(?![\t-\r])[\p{Cf}\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** A Japanese keyboard's hyphen key gives U+30FC, which is a letter only after kana. */
const DASH = /[\p{Dash}\u02d7\u2043]|(?<![\u3041-\u30ff])\u30fc/gu;
const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;

/** Unicode keeps every script's digits in a run from 0 to 9. */
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) {
    before += 1;
  }
  return String(before % 10);
}

/** The text in NFKC, with nothing invisible, every dash as `-` and every digit as 0 to 9. */
export const plainText = (typed: string): string =>
  PRINTABLE_ASCII.test(typed)
    ? typed
    : typed
        .replace(INVISIBLE, '')
        .normalize('NFKC')
        .replace(DASH, '-')
        .replace(DIGITS, plainDigit);

/** A code or a number as it is checked, compared and saved. */
export const cleanCode = (typed: string): string =>
  plainText(typed).replace(/\s+/g, ' ').trim();

export const isBlank = (typed: string): boolean =>
  typed.replace(INVISIBLE, '').trim() === '';

/** Counts code points, where `length` would count an emoji twice. */
export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * 2 || [...text].length > limit);
