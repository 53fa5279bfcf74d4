import { utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

// Hermes has it, though React Native's types do not say so. It has no TextDecoder.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const encoder = new TextEncoder();

export const toUtf8 = (text: string): Uint8Array => encoder.encode(text);

/** The first throws on bytes that are not UTF-8, and the second replaces them. */
export { utf8toString as fromUtf8, utf8toStringLoose as fromAnyBytes };
