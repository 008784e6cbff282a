/** The sections of router detail below its charts. */
import { useTranslation } from 'react-i18next';

import type { RouterOutagePage, RouterResponse, SubscriberPage } from '@/services/api';
import { formatInteger } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { Avatar } from '@/shared/ui/IconSquare';
import { DetailRow, ListGroup, ListRow } from '@/shared/ui/ListRow';
import { type DataQuery, getQueryData, QueryFallback } from '@/shared/ui/QueryContent';
import { Section } from '@/shared/ui/Section';

import { OutageRow } from './OutageRow';

interface SectionProps<Data> {
  router: RouterResponse;
  query: DataQuery<Data>;
}

export function OutageSection({ router, query }: SectionProps<RouterOutagePage>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const page = getQueryData(query);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.navigate('RouterOutages', { routerId: router.id, routerName: router.name }),
  };
  return (
    <Section title={t('routers.outages.title')} action={page?.nextCursor ? seeAll : undefined}>
      {page ? (
        <ListGroup>
          {page.items.map(outage => (
            <OutageRow key={outage.id} outage={outage} />
          ))}
          {page.items.length === 0 && (
            <ListRow icon="check-circle-outline" tone="success" title={t('routers.outages.none')} />
          )}
        </ListGroup>
      ) : (
        <QueryFallback compact query={query} />
      )}
    </Section>
  );
}

export function SubscriberSection({ router, query }: SectionProps<SubscriberPage>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const page = getQueryData(query);
  const routerId = router.id;
  const seeAll = {
    label: t('routers.detail.seeAllCount', { total: formatInteger(router.subscriberCount) }),
    onPress: () =>
      navigation.navigate('SubscriberList', { title: router.name, filters: { routerId } }),
  };
  return (
    <Section title={t('routers.detail.subscribers')} action={page?.nextCursor ? seeAll : undefined}>
      {page ? (
        <ListGroup>
          {page.items.map(({ id, name, pppUsername, planName, status }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinDetails(pppUsername, planName)}
              badge={status !== 'active' && <SubscriberStatusBadge status={status} />}
              onPress={() => navigation.navigate('SubscriberDetail', { subscriberId: id })}
            />
          ))}
          {page.items.length === 0 && (
            <ListRow
              icon="account-arrow-down-outline"
              title={t('routers.detail.noSubscribers')}
              subtitle={t('routers.detail.noSubscribersHint')}
              onPress={() => navigation.navigate('SecretImport', { routerId })}
            />
          )}
        </ListGroup>
      ) : (
        <QueryFallback compact query={query} />
      )}
    </Section>
  );
}

export function SettingsSection({ router }: { router: RouterResponse }) {
  const { t } = useTranslation();
  const { isolationProfile: profile } = router;
  return (
    <Section title={t('routers.detail.settings')}>
      <ListGroup>
        <DetailRow label={t('routers.form.host')} value={router.host} />
        <DetailRow
          label={t('routers.form.port')}
          value={joinDetails(String(router.port), router.useTls && 'TLS')}
        />
        <DetailRow label={t('routers.form.apiUser')} value={router.apiUser} />
        <DetailRow
          label={t('routers.form.isolation')}
          value={
            profile ? t('routers.detail.byProfile', { profile }) : t('routers.detail.byDisabling')
          }
        />
      </ListGroup>
    </Section>
  );
}
