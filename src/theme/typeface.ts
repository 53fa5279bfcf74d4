export const FONT_FAMILY = { sans: 'Inter', mono: 'JetBrains Mono' };

/** A phone applies the user's text size itself. */
export const TEXT_SCALE: number = 1;
