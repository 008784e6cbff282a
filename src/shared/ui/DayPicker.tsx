import { toLocalDate } from '@/shared/format/dates';

import { DateStepper } from './DateStepper';

interface DayPickerProps {
  /** `YYYY-MM-DD`, at most `maxDate`. */
  value: string;
  /** Defaults to the phone's date. */
  maxDate?: string;
  onChange: (date: string) => void;
}

export function DayPicker({ value, maxDate = toLocalDate(), onChange }: DayPickerProps) {
  return <DateStepper unit="day" value={value} maxValue={maxDate} onChange={onChange} />;
}
