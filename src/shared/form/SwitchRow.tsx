import { Switch } from 'react-native';

import { ListRow } from '@/shared/ui/ListRow';
import { useTheme } from '@/theme';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}
