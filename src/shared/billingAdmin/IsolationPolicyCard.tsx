import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetIsolationPolicyQuery } from '@/services/api';
import { formatDate } from '@/shared/format/dates';
import { getErrorMessage } from '@/shared/format/errors';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';

import { getPolicyState, POLICY_APPEARANCE } from './isolationPolicy';
import { IsolationPolicySheet } from './IsolationPolicySheet';

/** One row that says how automatic isolation treats a subscriber, and edits it. For administrators. */
export function IsolationPolicyCard({ subscriberId }: { subscriberId: string }) {
  const { t } = useTranslation();
  const { currentData: policy, error, refetch } = useGetIsolationPolicyQuery({ subscriberId });
  const [isEditing, setIsEditing] = useState(false);
  const title = t('billingAdmin.isolation.title');

  if (!policy) {
    return (
      <ListGroup>
        <ListRow
          {...POLICY_APPEARANCE.disabled}
          title={title}
          subtitle={error ? getErrorMessage(error) : t('common.loading')}
          onPress={error ? refetch : undefined}
        />
      </ListGroup>
    );
  }

  const state = getPolicyState(policy);
  const date = policy.isolationDeferredUntil && formatDate(policy.isolationDeferredUntil);
  return (
    <>
      <ListGroup>
        <ListRow
          {...POLICY_APPEARANCE[state]}
          title={title}
          subtitle={t(`billingAdmin.policy.states.${state}`, { date })}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <IsolationPolicySheet
          subscriberId={subscriberId}
          policy={policy}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
