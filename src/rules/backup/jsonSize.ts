import { MAX_ENTRIES, MAX_MANIFEST_BYTES } from './format';

/** An object for each entry, a list of ticks for each run, and the manifest's own few. */
const MAX_CONTAINERS = 2 * MAX_ENTRIES + 100;
/** More fields and ticks than real records can fit into `MAX_MANIFEST_BYTES`. */
const MAX_VALUES = 2_500_000;

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = [...'"\\,{['].map(sign =>
  sign.charCodeAt(0),
);

/**
 * Gives a function that takes a manifest's JSON piece by piece, and tells whether it is still within
 * the limits. Length alone is no guard: 64 MB of `{}` takes gigabytes to parse.
 */
export function createSizeCheck(): (piece: Uint8Array) => boolean {
  let bytes = 0;
  let containers = 0;
  let values = 0;
  let inString = false;
  let escaped = false;
  return piece => {
    bytes += piece.length;
    for (let at = 0; at < piece.length; at++) {
      const byte = piece[at];
      if (escaped) {
        escaped = false;
      } else if (byte === QUOTE) {
        inString = !inString;
      } else if (inString) {
        escaped = byte === BACKSLASH;
      } else if (byte === COMMA) {
        values += 1;
      } else if (byte === BRACE || byte === BRACKET) {
        containers += 1;
      }
    }
    return (
      bytes <= MAX_MANIFEST_BYTES &&
      containers <= MAX_CONTAINERS &&
      values <= MAX_VALUES
    );
  };
}
