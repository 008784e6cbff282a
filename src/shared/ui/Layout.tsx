import { type FlexStyle, View, type ViewProps } from 'react-native';

import { type Space, spacing, useTheme } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  grow?: boolean;
}

export function Column({ gap = 'none', align, justify, grow, style, ...props }: LayoutProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
