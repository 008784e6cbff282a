export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = {
  input: 10,
  button: 12,
  card: 14,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const TOUCH_TARGET_SIZE = 48;
/** The limit on the system's text size, which iOS can raise to more than 3. */
export const MAX_FONT_SCALE = 1.6;

export const MOTION_DURATION_MS = 180;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  action: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

export type Space = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
