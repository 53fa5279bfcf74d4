export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const RADIUS = {
  control: 12,
  group: 14,
  button: 16,
  card: 18,
  section: 20,
  hero: 24,
  pill: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Keeps lines readable on a tablet. */
export const CONTENT_WIDTH = 680;

export const PRESSED_OPACITY = 0.65;

/** Size, line height and weight of each kind of text. */
export const TYPE_SCALE = {
  display: [22, 28, '800'],
  title: [18, 24, '800'],
  action: [16, 22, '800'],
  section: [15, 20, '800'],
  strong: [15, 21, '600'],
  body: [15, 21, '400'],
  link: [14, 20, '700'],
  label: [13, 18, '700'],
  chip: [13, 18, '600'],
  caption: [13, 18, '500'],
  fact: [13, 19, '400'],
  eyebrow: [12, 16, '700'],
  meta: [12, 17, '400'],
  badge: [11, 14, '700'],
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
