import { filetypemime, register } from 'magic-bytes.js';
import type { MimeType } from '../types/records';
import { fromAnyBytes } from '../utils/utf8';

/** How much of a file's start is needed to tell its type. */
export const LEADING_BYTES = 1024;

// The library would take these brands of HEIC for videos: 10-bit, layered, and bursts.
for (const brand of 'heix heim heis hevc hevx hevm hevs msf1'.split(' ')) {
  register(
    'heif',
    [...`ftyp${brand}`].map(letter => `0x${letter.charCodeAt(0).toString(16)}`),
    { mime: 'image/heif' },
    4,
  );
}

/** A download may have a line of XML or JSON, or mail headers, before its PDF header. */
const TEXT_TYPE = /^(text\/|message\/|application\/(json|xml|x-subrip)$)/;

const STORED_AS: Record<string, MimeType> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
};

type Claims = { name: string | null; declaredType: string | null };

/**
 * Content decides. Text or unknown content is a PDF if it holds a PDF header, or if its name or the
 * picker says so, because unreadable PDFs are kept.
 */
export function fileTypeOf(
  leadingBytes: Uint8Array,
  { name, declaredType }: Claims,
): MimeType | null {
  const guesses = filetypemime(leadingBytes).filter(
    guess => guess && !TEXT_TYPE.test(guess),
  );
  if (guesses.length > 0) {
    return guesses.map(guess => STORED_AS[guess]).find(Boolean) ?? null;
  }
  const isPdf =
    fromAnyBytes(leadingBytes.subarray(0, LEADING_BYTES)).includes('%PDF-') ||
    /\.pdf(\.p7m)*\s*$/i.test(name ?? '') ||
    /^application\/(x-)?pdf\b/i.test(declaredType ?? '');
  return isPdf ? 'application/pdf' : null;
}

/** The type under which import stored these bytes. Only a PDF can have content that is not recognised. */
export const typeOfContent = (leadingBytes: Uint8Array): MimeType =>
  fileTypeOf(leadingBytes, { name: null, declaredType: null }) ??
  'application/pdf';
