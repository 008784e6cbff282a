import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { addMonths, formatPeriod, toPeriod } from '@/shared/format/dates';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthPickerProps {
  /** `YYYY-MM`. */
  value: string;
  onChange: (period: string) => void;
  /** Defaults to the current month. */
  maxPeriod?: string;
}

export function MonthPicker({ value, onChange, maxPeriod = toPeriod() }: MonthPickerProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={{ flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' }}
      >
        <Text variant="subheading" align="center">
          {formatPeriod(value)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        disabled={value >= maxPeriod}
        onPress={() => onChange(addMonths(value, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={moment(value, 'YYYY-MM').toDate()}
          maximumDate={moment(maxPeriod, 'YYYY-MM').endOf('month').toDate()}
          onCancel={() => setIsPickerOpen(false)}
          onSelect={date => {
            setIsPickerOpen(false);
            onChange(toPeriod(date));
          }}
        />
      )}
    </Row>
  );
}
