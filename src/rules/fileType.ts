import { filetypemime, register } from 'magic-bytes.js';
import type { MimeType } from '../types/records';

/** How much of a file's start is needed to tell its type. */
export const LEADING_BYTES = 1024;

// 10-bit HEIC has a brand of its own, which the library would take for a video.
register(
  'heif',
  [...'ftypheix'].map(letter => `0x${letter.charCodeAt(0).toString(16)}`),
  { mime: 'image/heif' },
  4,
);

const STORED_AS: Record<string, MimeType> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
};

type Claims = { name: string | null; declaredType: string | null };

/** Content decides. Only unknown content is taken at its word, and only as a PDF: unreadable PDFs are kept. */
export function fileTypeOf(
  leadingBytes: Uint8Array,
  { name, declaredType }: Claims,
): MimeType | null {
  const guesses = filetypemime(leadingBytes).filter(Boolean);
  if (guesses.length > 0) {
    return guesses.map(guess => STORED_AS[guess]).find(Boolean) ?? null;
  }
  const claimsPdf =
    /\.pdf\s*$/i.test(name ?? '') ||
    /^application\/(x-)?pdf\b/i.test(declaredType ?? '');
  return claimsPdf ? 'application/pdf' : null;
}

/** The type under which import stored these bytes. Only a PDF can have content that is not recognised. */
export const typeOfContent = (leadingBytes: Uint8Array): MimeType =>
  fileTypeOf(leadingBytes, { name: null, declaredType: null }) ??
  'application/pdf';
