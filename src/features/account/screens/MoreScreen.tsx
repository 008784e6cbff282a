import { useTranslation } from 'react-i18next';

import { signOut } from '@/services/session/sessionThunks';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppDispatch } from '@/services/store/hooks';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';

import { ADMIN_MENU } from '../menu';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  return (
    <Screen title={t('common.tabs.More')}>
      <ScrollContent>
        {user.role === 'admin' &&
          ADMIN_MENU.map(({ group, items }) => (
            <Section key={group} title={t(`account.menu.${group}`)}>
              <ListGroup>
                {items.map(({ route, icon, tone }) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    tone={tone}
                    title={t(`account.menu.${route}`)}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </ListGroup>
            </Section>
          ))}
        <ListGroup>
          <ListRow
            icon="cloud-upload-outline"
            title={t('account.menu.SyncQueue')}
            onPress={() => navigation.navigate('SyncQueue')}
          />
          <ListRow icon="logout" title={t('account.signOut')} onPress={() => dispatch(signOut())} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
