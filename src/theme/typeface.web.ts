export const FONT_FAMILY = {
  sans: 'Inter, system-ui, sans-serif',
  mono: '"JetBrains Mono", ui-monospace, monospace',
};

/** Sizes are in pixels, which a browser does not scale by the user's text size, so the app does. */
export const TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
