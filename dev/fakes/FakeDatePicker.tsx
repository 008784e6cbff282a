import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { Modal, Pressable, Text, TextInput, View } from 'react-native';

import type { DatePickerProps } from '@/services/device/types';
import { createStyleHook, radius, spacing, TOUCH_TARGET_SIZE, typography } from '@/theme';

import { FakeCalendar } from './FakeCalendar';

const MODES = {
  date: { label: 'Picker date', format: 'YYYY-MM-DD' },
  time: { label: 'Picker time', format: 'HH:mm' },
};

/**
 * Tests fill the field labelled `Picker date` (YYYY-MM-DD) or `Picker time` (HH:mm), then press
 * the button `OK`. The button `Cancel picker` dismisses it.
 */
export function FakeDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, onSelect, onCancel } = props;
  const styles = useStyles();
  const { label, format } = MODES[mode];
  const [text, setText] = useState(moment(value).format(format));

  const isSelectable = (day: Moment) =>
    !(minimumDate && day.isBefore(minimumDate, 'day')) &&
    !(maximumDate && day.isAfter(maximumDate, 'day'));
  const input = moment(text, format, true);
  const selection = moment(value).set(
    mode === 'date'
      ? { year: input.year(), month: input.month(), date: input.date() }
      : { hour: input.hour(), minute: input.minute() },
  );
  const isValid = input.isValid() && isSelectable(selection);

  return (
    <Modal transparent aria-label="Picker" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <TextInput
            aria-label={label}
            placeholder={format}
            value={text}
            style={styles.input}
            onChangeText={setText}
          />
          {mode === 'date' && (
            <FakeCalendar
              selectedDay={selection}
              isSelectable={isSelectable}
              onSelect={day => setText(day.format(format))}
            />
          )}
          <View style={styles.actions}>
            <Pressable
              role="button"
              aria-label="Cancel picker"
              style={styles.button}
              onPress={onCancel}
            >
              <Text style={styles.buttonText}>Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              style={[styles.button, !isValid && styles.disabled]}
              onPress={() => onSelect(selection.toDate())}
            >
              <Text style={styles.buttonText}>OK</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: 328,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.display,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.tint,
    color: colors.text,
    textAlign: 'center',
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  buttonText: { ...typography.action, color: colors.link },
  disabled: { opacity: 0.35 },
}));
