import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '@/theme/colors';

export function Logo({ size = 64 }: { size?: number }) {
  const { card, primary, logoNode } = lightColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={card} />
      <Path
        d="M44 17H28a7.5 7.5 0 0 0 0 15h8a7.5 7.5 0 0 1 0 15H20"
        stroke={primary}
        strokeWidth={6}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={45} cy={17} r={6} fill={logoNode} />
      <Circle cx={19} cy={47} r={6} fill={primary} />
    </Svg>
  );
}
