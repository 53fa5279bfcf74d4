import { MAX_WEIGHT_GRAMS } from '../constants';
import { cleanCode } from './typedText';

export type WeightReading =
  | { grams: number }
  | { refused: 'fraction' | 'range' | 'unreadable' };

/** Words are listed, since an unknown one may change the meaning: "under 249", "2 lb". */
const ABOUT =
  '[~≈]|c?ca?|c[ie]rca(?: de)?|ap+rox[a-z]*|about|around|roughly|etwa|ungefähr|env(?:iron)?|ong(?:eveer)?|ok(?:oło)?|noin|ок(?:оло)?|примерно|大?[约約]|약|حوالي|حدود|लगभग';
const GRAMS =
  'g|gms?|grs?|gr[aá]m[a-zó]*|г|гр|грам[а-я]*|公?克|グラム|그램|غ|[غج]م|[غج]رام|گرم|ग्राम|กรัม|גרם|γρ';
const KILOS =
  'kgs?|(?:k|ch|qu)il[oi]s?|(?:k|ch|qu)ilo ?gram[a-zó]*|кг|килограм[а-я]*|千克|公斤|キロ(?:グラム)?|킬로그램|ك[غج]م?|[كک][يی]لو ?(?:[غج]رام|گرم)?|किलो(?:ग्राम)?';
const WEIGHT = new RegExp(
  `^(?:(?:${ABOUT})\\.? ?)?(-?)([\\d.,' ]*\\d)[.,]? ?(?:(${KILOS})|${GRAMS})?\\.?$`,
);
/** Thousands set off by one kind of mark (1.050, 1,050, 1 050, 1'050), and any fraction by another. */
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL = /^(\d*)(?:[.,](\d+))?$/;

/** The digits before and after the decimal mark. In "1,050 kg" the mark is a decimal one. */
function digitsOf(amount: string, kilos: boolean) {
  const grouped = GROUPED.exec(amount);
  const decimal = DECIMAL.exec(amount);
  if (grouped && !(kilos && decimal)) {
    const [, whole = '', , fraction = ''] = grouped;
    return { whole: whole.replace(/\D/g, ''), fraction };
  }
  return decimal && { whole: decimal[1] ?? '', fraction: decimal[2] ?? '' };
}

/** Reads a weight as people type it. Without a unit it is grams. */
export function readWeight(typed: string): WeightReading {
  const text = cleanCode(typed)
    .toLowerCase()
    .replace(/[’\u066c]/g, "'")
    .replace(/[\u066b\u060c]/g, ',');
  const [, minus, amount, kilos] = WEIGHT.exec(text) ?? [];
  const digits = amount && digitsOf(amount, Boolean(kilos));
  if (!digits) {
    return { refused: 'unreadable' };
  }
  // The exponent keeps 1.005 kg exact, where multiplying by 1000 would not.
  const grams = Number(`0${digits.whole}.${digits.fraction}e${kilos ? 3 : 0}`);
  if (minus || grams > MAX_WEIGHT_GRAMS) {
    return { refused: 'range' };
  }
  if (kilos) {
    return Number.isInteger(grams) ? { grams } : { refused: 'range' };
  }
  // "1.0" is far more often kilograms without their unit than one gram.
  const mayBeKilos = digits.fraction !== '' && grams * 1000 <= MAX_WEIGHT_GRAMS;
  return Number.isInteger(grams) && !mayBeKilos
    ? { grams }
    : { refused: 'fraction' };
}
