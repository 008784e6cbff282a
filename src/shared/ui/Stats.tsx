import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { spacing, type Tone, TOUCH_TARGET_SIZE } from '@/theme';

import { chooseStatsLayout } from './statsLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLUMN_GAP = spacing.md;

export interface Stat {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
}

/** Labelled figures side by side, or one to a row if they do not fit. */
export function Stats({ items }: { items: Stat[] }) {
  const [widthByKey, setWidthByKey] = useState<Partial<Record<string, number>>>({});

  function createWidthRecorder(key: string) {
    return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden screen reports an empty layout.
      if (layout.width > 0) setWidthByKey(widths => ({ ...widths, [key]: layout.width }));
    };
  }

  const contentWidths = items.map((_, index) =>
    Math.max(widthByKey[`label${index}`] ?? 0, widthByKey[`value${index}`] ?? 0),
  );
  const { container: containerWidth } = widthByKey;
  const layout = containerWidth
    ? chooseStatsLayout(contentWidths, containerWidth, COLUMN_GAP)
    : null;

  function getItemStyle(index: number) {
    if (!layout) return [styles.column, styles.unmeasured];
    return layout.kind === 'rows'
      ? styles.row
      : [styles.column, { minWidth: layout.minWidths[index] }];
  }

  return (
    <View onLayout={createWidthRecorder('container')} style={styles.container}>
      {items.map(({ label, value, tone, onPress }, index) => {
        const itemStyle = getItemStyle(index);
        const content = (
          <>
            <View onLayout={createWidthRecorder(`label${index}`)} style={styles.text}>
              <Text variant="caption">{label}</Text>
            </View>
            <View onLayout={createWidthRecorder(`value${index}`)} style={styles.text}>
              <Text variant="subheading" tone={tone} color={onPress ? 'link' : 'text'}>
                {value}
              </Text>
            </View>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={() => onPress()} style={[itemStyle, styles.pressable]}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={itemStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: spacing.xs },
  column: { alignItems: 'flex-start', maxWidth: '100%', gap: 2 },
  unmeasured: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    width: '100%',
    columnGap: COLUMN_GAP,
  },
  text: { maxWidth: '100%' },
  pressable: { minHeight: TOUCH_TARGET_SIZE },
});
