import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type ControlledText = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Returns the props for a native input, with the typed text as `value` for one render. Inside a
 * `Portal`, the owner's `value` arrives one render late. React Native would write the previous text
 * back meanwhile, which moves the cursor and ends the keyboard's word composition.
 */
export function useControlledText({ value, onChangeText }: ControlledText): ControlledText {
  const [typedText, setTypedText] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with the portal's update.
  useLayoutEffect(() => setTypedText(undefined), [typedText]);
  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
