import { useTranslation } from 'react-i18next';

import { type TicketAssignee, useListTicketAssigneesQuery } from '@/services/api';
import type { PickerProps } from '@/shared/form/fields';
import { formatDistance } from '@/shared/format/distance';
import { joinDetails } from '@/shared/format/text';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { Badge } from '@/shared/ui/Badge';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { compareAvailability } from '../ticketRules';

interface AssigneePickerProps extends PickerProps {
  /** Adds each technician's distance from this subscriber. */
  subscriberId?: string | null;
}

export function AssigneePicker({ subscriberId, onSelect, ...props }: AssigneePickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  const query = useListTicketAssigneesQuery({ subscriberId }, { refetchOnMountOrArgChange: true });
  const items = query.currentData?.items
    .filter(({ displayName }) => displayName.toLowerCase().includes(search.toLowerCase()))
    .sort(compareAvailability);
  return (
    <SelectSheet
      {...props}
      query={{ ...query, items }}
      searchInput={inputProps}
      describeItem={assignee => ({
        leading: (
          <Avatar name={assignee.displayName} tone={assignee.checkedIn ? 'success' : 'neutral'} />
        ),
        title: assignee.displayName,
        subtitle: <Availability assignee={assignee} />,
      })}
      onSelect={({ id, displayName }) => onSelect({ id, name: displayName })}
      empty={
        <EmptyState
          icon="account-hard-hat-outline"
          title={t('tickets.assignment.noTechnicians')}
          message={t('common.pickers.noStaffHint')}
        />
      }
    />
  );
}

function Availability({ assignee }: { assignee: TicketAssignee }) {
  const { t } = useTranslation();
  const { checkedIn, distanceM, unfinishedTicketCount: count } = assignee;
  return (
    <Row wrap style={{ rowGap: 2 }}>
      <Badge
        tone={checkedIn ? 'success' : 'neutral'}
        label={t(checkedIn ? 'tickets.assignment.checkedIn' : 'tickets.assignment.notCheckedIn')}
      />
      <Text variant="caption">
        {joinDetails(
          count === 0 ? t('tickets.assignment.noLoad') : t('tickets.assignment.load', { count }),
          distanceM !== null && formatDistance(distanceM),
        )}
      </Text>
    </Row>
  );
}
