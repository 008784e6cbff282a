import { View } from 'react-native';

import { createStyleHook, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...props
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isSelected ? 'action' : 'label'}
                tone={isSelected ? 'brand' : undefined}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.track },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - 1,
  },
  selectedThumb: { backgroundColor: colors.thumb },
}));
