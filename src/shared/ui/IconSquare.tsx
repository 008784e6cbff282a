import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/shared/format/text';
import { radius, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TintedShapeProps {
  size: number;
  cornerRadius: number;
  backgroundColor: string;
  children: ReactNode;
}

function TintedShape({ size, cornerRadius, backgroundColor, children }: TintedShapeProps) {
  const shape = { width: size, height: size, borderRadius: cornerRadius, backgroundColor };
  return (
    <View aria-hidden style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      {children}
    </View>
  );
}

interface IconShapeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon, tone = 'brand', size = 40 }: IconShapeProps) {
  const { background } = useTheme().tones[tone];
  return (
    <TintedShape size={size} cornerRadius={radius.input} backgroundColor={background}>
      <Icon name={icon} tone={tone} size={size * 0.55} />
    </TintedShape>
  );
}

export function IconCircle({ icon, tone = 'brand', size = 72 }: IconShapeProps) {
  const { background } = useTheme().tones[tone];
  return (
    <TintedShape size={size} cornerRadius={radius.pill} backgroundColor={background}>
      <Icon name={icon} tone={tone} size={size * 0.46} />
    </TintedShape>
  );
}

interface AvatarProps {
  name: string;
  tone?: Tone | 'hero';
  size?: number;
}

export function Avatar({ name, tone = 'brand', size = 40 }: AvatarProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'hero' ? colors.heroTile : tones[tone].background;
  return (
    <TintedShape size={size} cornerRadius={size / 4} backgroundColor={backgroundColor}>
      <Text
        variant={size > 48 ? 'heading' : 'action'}
        color="onPrimary"
        tone={tone === 'hero' ? undefined : tone}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </TintedShape>
  );
}
