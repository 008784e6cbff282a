import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  type Tone,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for a caption, and to `text` otherwise. */
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, tone, align, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  const appearance = { color: tone ? tones[tone].text : colors[colorName], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], appearance, style]}
      {...props}
    />
  );
}
