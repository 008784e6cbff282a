import moment from 'moment';
import { useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import { formatDate, formatPeriod } from '@/shared/format/dates';

import type { FieldFrameProps } from './FieldFrame';
import { SelectInput } from './SelectInput';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', month: 'YYYY-MM', time: 'HH:mm' };
const FORMATTERS = { date: formatDate, month: formatPeriod, time: String };

export interface DateInputProps extends FieldFrameProps {
  mode?: keyof typeof VALUE_FORMATS;
  /** `YYYY-MM-DD`, `YYYY-MM` or `HH:mm` according to `mode`, or the empty string. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  /** Offers to clear the value. Defaults to `isOptional`, which also marks the label. */
  isClearable?: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateInput({ mode = 'date', value, onChange, ...props }: DateInputProps) {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const isClearable = props.isClearable ?? props.isOptional;
  return (
    <>
      <SelectInput
        {...props}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        valueText={value && FORMATTERS[mode](value)}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={mode === 'time' ? 'time' : 'date'}
          value={value ? moment(value, VALUE_FORMATS[mode]).toDate() : new Date()}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onCancel={() => setIsOpen(false)}
          onSelect={date => {
            setIsOpen(false);
            onChange(moment(date).format(VALUE_FORMATS[mode]));
          }}
        />
      )}
    </>
  );
}
