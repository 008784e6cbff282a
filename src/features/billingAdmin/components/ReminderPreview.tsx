import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SettingsResponse } from '@/services/api';
import { ReminderBubble } from '@/shared/billing/ReminderBubble';
import { fillReminderTemplate, getDefaultReminderTemplate } from '@/shared/billing/reminderMessage';
import { formatDate, formatPeriod, toPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

const EXAMPLE = { name: 'Siti Rahayu', number: '000412', amount: 200_000, dueDay: 10 };

type ReminderPreviewProps = Pick<
  SettingsResponse,
  'reminderTemplate' | 'bankDetails' | 'companyName'
>;

/** The reminder that an example subscriber would receive. */
export function ReminderPreview({ reminderTemplate, ...settings }: ReminderPreviewProps) {
  const { t } = useTranslation();
  const message = fillReminderTemplate(reminderTemplate.trim() || getDefaultReminderTemplate(), {
    name: EXAMPLE.name,
    number: EXAMPLE.number,
    period: formatPeriod(toPeriod()),
    amount: formatRupiah(EXAMPLE.amount),
    dueDate: formatDate(moment().date(EXAMPLE.dueDay)),
    company: settings.companyName,
    bank: settings.bankDetails.trim(),
  });
  return (
    <Card>
      <Row>
        <Icon name="whatsapp" size={20} tone="success" />
        <Text variant="caption" style={styles.caption}>
          {t('billingAdmin.reminder.preview')}
        </Text>
      </Row>
      <ReminderBubble message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
