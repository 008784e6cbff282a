import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';

import { ADMIN_MENU } from '../menu';

export function AdminMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return ADMIN_MENU.map(({ group, items }) => (
    <Section key={group} title={t(`account.menu.${group}`)}>
      <ListGroup>
        {items.map(({ route, icon, tone }) => (
          <ListRow
            key={route}
            icon={icon}
            tone={tone}
            title={t(`account.menu.${route}`)}
            subtitle={t(`account.menuHints.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
