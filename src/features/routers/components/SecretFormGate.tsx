import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type SubscriberResponse,
  useGetSubscriberQuery,
  useListRouterProfilesQuery,
} from '@/services/api';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

export interface SecretFormProps {
  subscriber: SubscriberResponse;
  /** The router's profiles, without its isolation profile. */
  profiles: string[];
}

interface SecretFormGateProps {
  title: string;
  subscriberId: string;
  children: (props: SecretFormProps) => ReactNode;
}

/** Renders a form once the subscriber and the profiles of their router have loaded. */
export function SecretFormGate({ title, subscriberId, children }: SecretFormGateProps) {
  const { t } = useTranslation();
  const subscriberQuery = useGetSubscriberQuery({ subscriberId });
  const routerId = subscriberQuery.currentData?.routerId;
  const profileQuery = useListRouterProfilesQuery(routerId ? { routerId } : skipToken);
  return (
    <QueryGate title={title} query={subscriberQuery}>
      {subscriber =>
        routerId ? (
          <QueryGate title={title} query={profileQuery}>
            {({ profiles, isolationProfile }) =>
              children({ subscriber, profiles: profiles.filter(name => name !== isolationProfile) })
            }
          </QueryGate>
        ) : (
          <Screen title={title}>
            <ScrollContent>
              <EmptyState
                icon="link-variant-off"
                title={t('routers.connection.states.unlinked')}
                message={t('errors.router_not_assigned')}
              />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryGate>
  );
}
