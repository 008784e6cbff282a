import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, type Tone, useTheme } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'text', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}
