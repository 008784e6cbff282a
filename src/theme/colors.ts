export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

export interface ToneColors {
  /** Text on `background`, or on a card. */
  text: string;
  background: string;
  /** Bars, dots and chart series. Never behind text. */
  graphic: string;
  /** A filled shape with white text. */
  solid: string;
}

export const lightColors = {
  hero: '#1e40af',
  heroTile: '#3a58ba',
  heroSecondaryText: '#e3ecfe',
  heroProgress: '#6ee7b7',
  primary: '#1e40af',
  onPrimary: '#ffffff',
  link: '#1e40af',
  tint: '#e3ecfe',
  page: '#f3f4f6',
  card: '#ffffff',
  border: '#e5e7eb',
  /** A control's fill on a card. */
  fill: '#f3f4f6',
  /** The track of a progress bar or segmented control, and skeletons. */
  track: '#e5e7eb',
  /** The selected segment on a `track`. */
  thumb: '#ffffff',
  text: '#1f2937',
  secondaryText: '#4b5563',
  placeholder: '#667085',
  inputBorder: '#8b93a1',
  error: '#b91c1c',
  scrim: 'rgba(15, 23, 42, 0.6)',
  toast: '#1f2937',
  photoBackdrop: '#000000',
  logoNode: '#10b981',
};

export const darkColors: typeof lightColors = {
  ...lightColors,
  hero: '#1e3a8a',
  heroTile: '#34509b',
  primary: '#2563eb',
  link: '#93c5fd',
  tint: '#1c2f57',
  page: '#0b1220',
  card: '#151e2e',
  border: '#273449',
  fill: '#202c40',
  track: '#273449',
  thumb: '#3b4b66',
  text: '#f3f4f6',
  secondaryText: '#b6c0cf',
  placeholder: '#94a0b4',
  inputBorder: '#6b7a90',
  error: '#fca5a5',
  scrim: 'rgba(0, 0, 0, 0.7)',
  toast: '#475569',
};

export const lightTones: Record<Tone, ToneColors> = {
  brand: { text: '#1e40af', background: '#dbeafe', graphic: '#1e40af', solid: '#1e40af' },
  success: { text: '#14532d', background: '#dcfce7', graphic: '#10b981', solid: '#047857' },
  warning: { text: '#92400e', background: '#fef3c7', graphic: '#f59e0b', solid: '#b45309' },
  danger: { text: '#991b1b', background: '#fee2e2', graphic: '#dc2626', solid: '#b91c1c' },
  info: { text: '#075985', background: '#e0f2fe', graphic: '#0ea5e9', solid: '#0369a1' },
  accent: { text: '#5b21b6', background: '#ede9fe', graphic: '#8b5cf6', solid: '#6d28d9' },
  neutral: { text: '#4b5563', background: '#f3f4f6', graphic: '#9ca3af', solid: '#6b7280' },
};

export const darkTones: Record<Tone, ToneColors> = {
  brand: { text: '#bfdbfe', background: '#1e3a8a', graphic: '#4f8ff7', solid: '#2563eb' },
  success: { ...lightTones.success, text: '#bbf7d0', background: '#14532d' },
  warning: { ...lightTones.warning, text: '#fde68a', background: '#5c3510' },
  danger: { ...lightTones.danger, text: '#fecaca', background: '#6b1a1a', graphic: '#f87171' },
  info: { ...lightTones.info, text: '#bae6fd', background: '#0c4a6e', graphic: '#67e8f9' },
  accent: { ...lightTones.accent, text: '#ddd6fe', background: '#4c1d95' },
  neutral: { ...lightTones.neutral, text: '#d1d5db', background: '#273449' },
};
