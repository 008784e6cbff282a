import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook, radius, spacing } from '@/theme';

import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  onLayout?: ViewProps['onLayout'];
}

export function Chip({ label, isSelected, onPress, role = 'radio', onLayout }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto more lines. Otherwise the row scrolls, and centres the selected chip. */
  wrap?: boolean;
}

export function Chips<Value>({ options, value, onChange, wrap, ...props }: ChipsProps<Value>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerByValue, setCenterByValue] = useState<Partial<Record<string, number>>>({});
  const selectedCenter = centerByValue[String(value)];
  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(selectedCenter - viewportWidth / 2, 0);
    scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function recordCenter(chipValue: Value, { x, width }: LayoutRectangle) {
    setCenterByValue(centers => ({ ...centers, [String(chipValue)]: x + width / 2 }));
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      style={[styles.group, wrap ? styles.wrapping : styles.scrolling]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => recordCenter(option.value, event.nativeEvent.layout)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scrollView}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrolling: { paddingHorizontal: spacing.lg },
  target: { paddingVertical: spacing.xs },
  chip: {
    minHeight: 40,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
