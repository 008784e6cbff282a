import { Icon } from './Icon';

/** Decorative: the row that contains it has the checkbox role. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'link' : 'secondaryText'}
      size={26}
    />
  );
}
