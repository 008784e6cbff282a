import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';
import { formatLongDate, formatPeriod } from '@/shared/format/dates';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const UNITS = {
  day: {
    valueFormat: 'YYYY-MM-DD',
    formatValue: formatLongDate,
    previousLabel: 'common.previousDay',
    nextLabel: 'common.nextDay',
  },
  month: {
    valueFormat: 'YYYY-MM',
    formatValue: formatPeriod,
    previousLabel: 'common.previousMonth',
    nextLabel: 'common.nextMonth',
  },
} as const;

interface DateStepperProps {
  unit: keyof typeof UNITS;
  /** `YYYY-MM-DD` or `YYYY-MM` according to `unit`, as is `maxValue`. */
  value: string;
  maxValue: string;
  onChange: (value: string) => void;
}

/** A day or month between its previous and next buttons. Pressing it opens the date picker. */
export function DateStepper({ unit, value, maxValue, onChange }: DateStepperProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { valueFormat, formatValue, previousLabel, nextLabel } = UNITS[unit];

  function stepValue(stepCount: number) {
    onChange(moment(value, valueFormat).add(stepCount, unit).format(valueFormat));
  }

  function selectDate(date: Date) {
    setIsPickerOpen(false);
    onChange(moment(date).format(valueFormat));
  }

  return (
    <Row>
      <IconButton icon="chevron-left" label={t(previousLabel)} onPress={() => stepValue(-1)} />
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.value}>
        <Text variant="subheading" align="center">
          {formatValue(value)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t(nextLabel)}
        disabled={value >= maxValue}
        onPress={() => stepValue(1)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={moment(value, valueFormat).toDate()}
          maximumDate={moment(maxValue, valueFormat).endOf(unit).toDate()}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
