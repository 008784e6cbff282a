import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useControlledText } from '@/shared/hooks/useControlledText';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import {
  createStyleHook,
  MAX_FONT_SCALE,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from '@/theme';

import { FieldFrame, type FieldFrameProps, InputBox } from './FieldFrame';
import { useFocusNext } from './FocusOrder';

/** Leaves room for an amount of millions beside the input's prefix and button. */
const MAX_LARGE_FONT_SCALE = 1.2;

export interface TextInputProps extends FieldFrameProps, NativeTextInputProps {
  ref?: Ref<{ focus: () => void }>;
  prefix?: string;
  /** A button inside the box, at the right. */
  accessory?: ReactNode;
  /** Hides the text, with a button that reveals it. */
  isPassword?: boolean;
  isLarge?: boolean;
}

/** A labelled input. Inside a form, use `TextField`. */
export function TextInput(props: TextInputProps) {
  const { ref, label, isOptional, hint, error, prefix, accessory, isPassword, isLarge, ...input } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const focusNext = useFocusNext(inputRef);
  const controlledText = useControlledText(input);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        {prefix ? (
          <Text variant="input" color="secondaryText" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <NativeTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          {...(!input.multiline && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: focusNext,
          })}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          {...controlledText}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, isLarge && styles.large]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  prefix: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  large: { minHeight: 64, fontSize: typography.display.fontSize, fontWeight: '700' },
}));
