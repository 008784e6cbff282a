import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, View } from 'react-native';

import type { DatePickerProps } from '@/services/device/types';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

function clampDate(date: Date, { minimumDate, maximumDate }: Partial<DatePickerProps>): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The iOS picker is an inline view, so this supplies its dialog and buttons. */
export function IosDatePicker({ value, onSelect, onCancel, ...options }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // For a `value` out of range, the picker shows the nearest limit without calling `onValueChange`.
  const [selection, setSelection] = useState(() => clampDate(value, options));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <DateTimePicker
            {...options}
            value={selection}
            display={options.mode === 'date' ? 'inline' : 'spinner'}
            // Both locales use the 24-hour clock, like the rest of the app.
            locale={i18n.language === 'id' ? 'id-ID' : 'en-GB'}
            accentColor={colors.link}
            onValueChange={(_event, date) => setSelection(date)}
          />
          <View style={styles.actions}>
            <Button title={t('common.cancel')} color={colors.link} onPress={onCancel} />
            <Button
              title={t('common.done')}
              color={colors.link}
              onPress={() => onSelect(selection)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { padding: spacing.md, borderRadius: radius.dialog, backgroundColor: colors.card },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
}));
