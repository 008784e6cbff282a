import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/services/session/sessionThunks';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import {
  languageChanged,
  selectLanguage,
  selectServerUrl,
} from '@/services/store/preferencesSlice';
import { selectPendingCount, selectRejectedCount } from '@/services/sync';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionSheet } from '@/shared/overlay/ActionMenu';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { Icon } from '@/shared/ui/Icon';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { AdminMenu } from '../components/AdminMenu';
import { ProfileCard } from '../components/ProfileCard';
import { WorkMenu } from '../components/WorkMenu';
import { LANGUAGE_NAMES } from '../languages';
import { formatServerAddress } from '../serverAddress';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const address = formatServerAddress(useAppSelector(selectServerUrl));
  return (
    <Screen title={t('common.tabs.More')}>
      <ScrollContent>
        <ProfileCard user={user} />
        {user.role === 'admin' && <AdminMenu />}
        <WorkMenu />
        <Section title={t('account.menu.account')}>
          <ListGroup>
            <LanguageRow />
            <ListRow
              icon="lock-outline"
              tone="neutral"
              title={t('account.changePassword.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SignOutRow />
          </ListGroup>
        </Section>
        <Text variant="caption" align="center">
          {t('account.server.current', { address })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(selectLanguage);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        tone="neutral"
        title={t('account.language')}
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('account.language')}
          onClose={() => setIsOpen(false)}
          actions={(['id', 'en'] as const).map(language => ({
            title: LANGUAGE_NAMES[language],
            trailing: language === currentLanguage && <Icon name="check-circle" color="link" />,
            onPress: () => dispatch(languageChanged(language)),
          }))}
        />
      )}
    </>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = useAppSelector(selectPendingCount) + useAppSelector(selectRejectedCount);

  function confirmSignOut() {
    confirm({
      icon: unsentCount > 0 ? 'cloud-upload-outline' : 'logout',
      tone: unsentCount > 0 ? 'warning' : 'brand',
      title: t('account.signOutTitle'),
      message:
        unsentCount > 0
          ? t('account.signOutWithUnsent', { count: unsentCount })
          : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      // The server is told in the background, so a poor signal does not hold the dialog open.
      onConfirm: () => void dispatch(signOut()),
    });
  }

  return (
    <ListRow
      icon="logout"
      tone="danger"
      title={t('account.signOut')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
