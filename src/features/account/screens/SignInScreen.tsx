import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectSessionEndReason } from '@/services/session/sessionSlice';
import { useAppSelector } from '@/services/store/hooks';
import { selectServerUrl } from '@/services/store/preferencesSlice';
import { selectDevicePendingCount } from '@/services/sync';
import { TextField } from '@/shared/form/fields';
import { FocusOrder } from '@/shared/form/FocusOrder';
import { SubmitButton } from '@/shared/form/SubmitButton';
import { Toast } from '@/shared/overlay/Toast';
import { Banner } from '@/shared/ui/Banner';
import { InputScrollView } from '@/shared/ui/InputScrollView';
import { Column } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { ServerAddressSheet } from '../components/ServerAddressSheet';
import { SignInBrand } from '../components/SignInBrand';
import { SignInFooter } from '../components/SignInFooter';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const form = useSignInForm();
  const hasServer = useAppSelector(selectServerUrl) !== '';
  const endReason = useAppSelector(selectSessionEndReason);
  const waitingCount = useAppSelector(selectDevicePendingCount);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const openServerSheet = () => setIsServerSheetOpen(true);
  const submit = hasServer ? form.submit : openServerSheet;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <InputScrollView bounces={false} contentContainerStyle={styles.content}>
        <SignInBrand />
        <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <Text role="heading" variant="title">
            {t('account.signIn')}
          </Text>
          {endReason && endReason !== 'signed_out' && !form.errorMessage && (
            <Banner
              tone={endReason === 'account_disabled' ? 'danger' : 'warning'}
              message={t(`errors.${endReason}`)}
            />
          )}
          {waitingCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload-outline"
              message={t('account.waitingCount', { count: waitingCount })}
            />
          )}
          <FocusOrder>
            <TextField
              control={form.control}
              name="username"
              label={t('account.username')}
              autoCapitalize="none"
              autoComplete="username"
              autoCorrect={false}
            />
            <TextField
              control={form.control}
              name="password"
              label={t('account.password')}
              isPassword
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submit}
            />
          </FocusOrder>
          <SubmitButton form={{ ...form, submit }} submitLabel={t('account.signIn')} />
          <Text variant="caption" align="center">
            {t('account.signInHint')}
          </Text>
          <SignInFooter onChangeServer={openServerSheet} />
        </Column>
      </InputScrollView>
      <Toast edge="top" inset={insets.top} />
      {isServerSheetOpen && <ServerAddressSheet onClose={() => setIsServerSheetOpen(false)} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
