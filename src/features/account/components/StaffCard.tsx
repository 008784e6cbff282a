import { StyleSheet } from 'react-native';

import type { UserResponse } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { getAccountTone, RoleBadge } from './RoleBadge';
import { formatLastSeen } from '../lastSeen';

export function StaffCard({ user, onPress }: { user: UserResponse; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Avatar name={user.displayName} tone={getAccountTone(user)} />
        <Column grow style={styles.texts}>
          <Row align="flex-start">
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {user.displayName}
            </Text>
            <RoleBadge user={user} />
          </Row>
          <Text variant="caption">{joinDetails(user.username, formatLastSeen(user))}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  name: { flex: 1 },
});
