import { toPeriod } from '@/shared/format/dates';

import { DateStepper } from './DateStepper';

interface MonthPickerProps {
  /** `YYYY-MM`. */
  value: string;
  onChange: (period: string) => void;
  /** Defaults to the current month. */
  maxPeriod?: string;
}

export function MonthPicker({ value, onChange, maxPeriod = toPeriod() }: MonthPickerProps) {
  return <DateStepper unit="month" value={value} maxValue={maxPeriod} onChange={onChange} />;
}
