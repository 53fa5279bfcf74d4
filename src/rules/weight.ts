import { MAX_WEIGHT_GRAMS } from '../constants';

export type WeightReading =
  | { grams: number }
  | { refused: 'fraction' | 'range' };

const AMOUNT_AND_UNIT =
  /^([\d.,' ]*\d)[.,]? ?(?:(kg|kgs|kilos?|kilograms?)|g|gr|grams?)?\.?$/;
/** Thousands set off by one kind of mark: 1.050, 1,050, 1 050 or 1'050. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const DECIMAL = /^(\d*)(?:[.,](\d+))?$/;

function gramsIn(amount: string, kilos: boolean): WeightReading {
  if (!kilos && GROUPED.test(amount)) {
    return { grams: Number(amount.replace(/\D/g, '')) };
  }
  const decimal = DECIMAL.exec(amount);
  if (!decimal) {
    return { refused: 'range' };
  }
  const [, whole = '', fraction = ''] = decimal;
  if (!kilos) {
    // "1.0" is far more often kilograms without their unit than one gram, so no fraction is guessed at.
    return fraction ? { refused: 'fraction' } : { grams: Number(whole) };
  }
  // Shifting digits keeps 1.005 kg exact, where multiplying by 1000 would not.
  const digits = fraction.replace(/0+$/, '');
  return digits.length > 3
    ? { refused: 'range' }
    : { grams: Number(whole + digits.padEnd(3, '0')) };
}

/** Reads a weight as people type it. Without a unit it is grams. */
export function readWeight(typed: string): WeightReading {
  const text = typed
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'");
  const parts = AMOUNT_AND_UNIT.exec(text);
  if (!parts) {
    return { refused: 'range' };
  }
  const reading = gramsIn(parts[1] ?? '', parts[2] !== undefined);
  return 'grams' in reading && reading.grams > MAX_WEIGHT_GRAMS
    ? { refused: 'range' }
    : reading;
}
