import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useControlledText } from '@/shared/hooks/useControlledText';
import {
  createStyleHook,
  MAX_FONT_SCALE,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchBar({ value, onChangeText, placeholder }: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controlledText = useControlledText({ value, onChangeText });
  return (
    <View style={styles.bar}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        {...controlledText}
        placeholder={placeholder}
        placeholderTextColor={useTheme().colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
