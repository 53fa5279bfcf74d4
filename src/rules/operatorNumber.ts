import { plainText } from './typedText';

const LETTER = '[a-z]';
const SIGN = '[a-z0-9]';
const GAP = '[^a-z0-9]*';
const run = (sign: string, count: number) =>
  `${sign}(?:${GAP}${sign}){${count - 1}}`;

/** Three letters and 13 signs, a gap, and three signs, however they are grouped. A lookahead, so that candidates may overlap. */
const CANDIDATES = new RegExp(
  `(?=(${run(LETTER, 3)}${GAP}${run(SIGN, 13)})(${GAP})(${run(SIGN, 3)}))`,
  'gi',
);

const isSign = (character = '') => /[a-z0-9]/i.test(character);

/** Luhn mod 36 over the 12 characters before the check digit, and the secret. */
function passesCheck(number: string): boolean {
  const signs = number.replace(/[^a-z0-9]/gi, '');
  const checked = signs.slice(3, 15) + signs.slice(16) + signs.charAt(15);
  const sum = [...checked].reduce((total, sign, index) => {
    const value = parseInt(sign, 36) * (index % 2 === 0 ? 2 : 1);
    return total + Math.floor(value / 36) + (value % 36);
  }, 0);
  return sum % 36 === 0;
}

function holdsSecret(number: string, standsAlone: boolean): boolean {
  if (/^[a-z0-9]{16}\s*-\s*[a-z0-9]{3}$/i.test(number)) {
    return standsAlone || passesCheck(number);
  }
  // One in 36 phrases of 19 letters passes the check by chance.
  const isPhrase = !/\d|[a-z]{12}/i.test(number);
  return standsAlone && !isPhrase && passesCheck(number);
}

/**
 * The text without the three secret characters of each EU operator number in it, or null if it has none.
 * The public part is closed up, but for its hyphens, and the text around it stays as typed.
 */
export function withoutSecretPart(typed: string): string | null {
  const characters = [...typed];
  const pieces = characters.map(plainText);
  const plain = pieces.join('');
  const typedAt = pieces.flatMap((piece, at) => piece.split('').map(() => at));
  /** Invisible characters that touch a number are left out with it. */
  const typedBetween = (from: number, to?: number) =>
    characters
      .slice(
        from && (typedAt[from] ?? characters.length),
        to && (typedAt[to - 1] ?? 0) + 1,
      )
      .join('');

  let result = '';
  let done = 0;
  for (const match of plain.matchAll(CANDIDATES)) {
    const [, shown = '', gap = '', secret = ''] = match;
    const number = shown + gap + secret;
    const end = match.index + number.length;
    const standsAlone = !isSign(plain[match.index - 1]) && !isSign(plain[end]);
    if (match.index >= done && holdsSecret(number, standsAlone)) {
      result += typedBetween(done, match.index);
      result += shown.replace(/[^a-z0-9-]/gi, '');
      const bracketed = /[([]/.test(gap) && /[)\]]/.test(plain.charAt(end));
      done = bracketed ? end + 1 : end;
    }
  }
  return done > 0 ? (result + typedBetween(done)).trim() : null;
}
