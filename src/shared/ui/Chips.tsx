import { ScrollView, View } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto more lines. Otherwise the row scrolls, out to the edges of the screen. */
  wrap?: boolean;
}

export function Chips<Value>({ options, value, onChange, wrap, ...props }: ChipsProps<Value>) {
  const styles = useStyles();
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
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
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
