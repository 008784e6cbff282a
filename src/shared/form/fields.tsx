/** Inputs that are bound to a field of `useAppForm`. */
import { type ComponentType, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { formatInteger } from '@/shared/format/money';
import { type Option, SegmentedControl } from '@/shared/ui/SegmentedControl';

import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { parseMoneyText } from './moneyText';
import type { Selection } from './rules';
import { SelectInput } from './SelectInput';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextInput, type TextInputProps } from './TextInput';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & TextInputProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Holds a string of digits, and shows it with thousands separators. */
export function MoneyField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output> & TextInputProps,
) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      prefix="Rp"
      inputMode="numeric"
      value={formatInteger(field.value)}
      onChangeText={text => field.onChange(parseMoneyText(text))}
      {...props}
    />
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FieldBinding<Values, Output> & FieldFrameProps & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...props}>
      <SegmentedControl
        accessibilityLabel={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<DateInputProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <DateInput value={field.value} onChange={field.onChange} error={error} {...props} />;
}

/** The props of a sheet that chooses a record, such as `PlanPicker`. */
export interface PickerProps {
  title: string;
  selectedId?: string | null;
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

interface PickerInputProps extends FieldFrameProps {
  Picker: ComponentType<PickerProps>;
  placeholder?: string;
  value: Selection | null;
  onChange: (selection: Selection | null) => void;
  /** Defaults to `isOptional`. */
  isClearable?: boolean;
}

/** `SelectField` without a form, for a filter. */
export function PickerInput({ Picker, value, onChange, ...props }: PickerInputProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectInput
        {...props}
        valueText={value?.name}
        onPress={() => setIsOpen(true)}
        onClear={(props.isClearable ?? props.isOptional) ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <Picker
          title={props.label}
          selectedId={value?.id}
          onSelect={({ id, name }) => onChange({ id, name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Holds a `Selection` or null. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<PickerInputProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <PickerInput value={field.value} onChange={field.onChange} error={error} {...props} />;
}
