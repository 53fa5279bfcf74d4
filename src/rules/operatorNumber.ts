const WITH_SECRET = /^([a-z]{3}[a-z0-9]{13})\s*[-‐-―−]\s*[a-z0-9]{3}$/i;

/** The part of an EU operator number that may be shown, if the text also holds its three secret characters. */
export function withoutSecretPart(text: string): string | null {
  return WITH_SECRET.exec(text.trim())?.[1] ?? null;
}
