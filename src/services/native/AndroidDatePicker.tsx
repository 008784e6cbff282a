import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/services/device/types';

/** Opens the dialog once. The library's component reopens it whenever a callback changes. */
export function AndroidDatePicker({ onSelect, onCancel, ...options }: DatePickerProps) {
  const { mode } = options;
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: (_event, value) => handleSelect(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
