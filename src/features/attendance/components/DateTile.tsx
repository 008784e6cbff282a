import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { radius, type Tone, useTheme } from '@/theme';

/** A day over its month. It is decorative, so the row's text must state `date` too. */
export function DateTile({ date, tone }: { date: string; tone: Tone }) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="subheading" tone={tone} maxFontSizeMultiplier={1}>
        {moment(date).format('D')}
      </Text>
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1}>
        {moment(date).format('MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
