import type { ReactNode } from 'react';

import type { UserResponse } from '@/services/api';
import { formatPhone, joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { getAccountTone, RoleBadge } from './RoleBadge';

export function ProfileCard({ user, children }: { user: UserResponse; children?: ReactNode }) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={user.displayName} tone={getAccountTone(user)} size={52} />
        <Column grow align="flex-start" gap="xs">
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="caption">{joinDetails(user.username, formatPhone(user.phone))}</Text>
          <RoleBadge user={user} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}
