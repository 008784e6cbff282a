import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, TOUCH_TARGET_SIZE } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
}

/** Labelled figures side by side. They wrap before a value would be cut off. */
export function Stats({ items }: { items: Stat[] }) {
  return (
    <Row wrap align="flex-start" style={styles.row}>
      {items.map(({ label, value, tone, onPress }) => {
        const content = (
          <>
            <Text variant="caption">{label}</Text>
            <Text variant="subheading" tone={tone} color={onPress ? 'link' : 'text'}>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={() => onPress()} style={[styles.item, styles.pressable]}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={styles.item}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  item: { flexGrow: 1, minWidth: '26%', maxWidth: '100%', gap: 2 },
  pressable: { minHeight: TOUCH_TARGET_SIZE },
});
