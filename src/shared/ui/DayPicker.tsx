import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';
import { formatLongDate, toLocalDate } from '@/shared/format/dates';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayPickerProps {
  /** `YYYY-MM-DD`, at most `maxDate`. */
  value: string;
  /** Defaults to the phone's date. */
  maxDate?: string;
  onChange: (date: string) => void;
}

export function DayPicker({ value, maxDate = toLocalDate(), onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const addDays = (dayCount: number) => onChange(toLocalDate(moment(value).add(dayCount, 'days')));

  function selectDate(date: Date) {
    setIsOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <Row>
      <IconButton icon="chevron-left" label={t('common.previousDay')} onPress={() => addDays(-1)} />
      <Touchable onPress={() => setIsOpen(true)} style={styles.date}>
        <Text variant="subheading" align="center">
          {formatLongDate(value)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('common.nextDay')}
        disabled={value >= maxDate}
        onPress={() => addDays(1)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          value={moment(value).toDate()}
          maximumDate={moment(maxDate).endOf('day').toDate()}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
