import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SettingsResponse } from '@/services/api';
import { fillReminderTemplate, getDefaultReminderTemplate } from '@/shared/billing/reminderMessage';
import { formatDate, formatPeriod, toPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

const EXAMPLE = { name: 'Siti Rahayu', number: '000412', amount: 200_000, dueDay: 10 };

type ReminderPreviewProps = Pick<
  SettingsResponse,
  'reminderTemplate' | 'bankDetails' | 'companyName'
>;

/** The reminder that an example subscriber would receive. */
export function ReminderPreview({ reminderTemplate, ...settings }: ReminderPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.bubble}>
        <Text>{message}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  caption: { flex: 1 },
  bubble: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderTopRightRadius: spacing.xs,
    backgroundColor: tones.success.background,
  },
}));
