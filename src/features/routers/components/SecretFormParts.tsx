/** The parts that the forms for a subscriber's PPP secret share. */
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type SubscriberResponse,
  useGetSubscriberQuery,
  useListRouterProfilesQuery,
} from '@/services/api';
import { FieldFrame } from '@/shared/form/FieldFrame';
import type { FieldBinding } from '@/shared/form/fields';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Stats } from '@/shared/ui/Stats';

import { ProfileList } from './ProfileList';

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

export function SecretOwnerCard({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const { name, routerName, pppUsername, planName, planSpeedMbps: speed } = subscriber;
  const speedStats =
    speed > 0
      ? [{ label: t('routers.secret.speed'), value: t('plans.speedValue', { speed }) }]
      : [];
  return (
    <Card>
      <Summary
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(routerName, pppUsername)}
      />
      <Stats items={[{ label: t('routers.import.plan'), value: planName }, ...speedStats]} />
    </Card>
  );
}

export function ProfileField<Values extends FieldValues, Output>({
  control,
  name,
  profiles,
  hint,
}: FieldBinding<Values, Output> & { profiles: string[]; hint?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t('routers.profile.label');
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ProfileList
        label={label}
        profiles={profiles}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
