import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

const PIN_WIDTH = 32;
const PIN_HEIGHT = 42;

/** A pin whose tip is at the centre of the map that it covers. */
export function MapPin() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        top: '50%',
        left: '50%',
        marginTop: -PIN_HEIGHT,
        marginLeft: -PIN_WIDTH / 2,
        pointerEvents: 'none',
      }}
    >
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d="M16 41C16 41 1 25.5 1 16a15 15 0 0 1 30 0c0 9.5-15 25-15 25Z"
          fill={colors.primary}
          stroke={colors.onPrimary}
          strokeWidth={2}
        />
        <Circle cx={16} cy={16} r={5.5} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
