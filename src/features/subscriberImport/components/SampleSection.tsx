import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportAction, ImportPreviewRow } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { formatPhone, joinDetails } from '@/shared/format/text';
import { describeChange } from '@/shared/subscribers/describeChange';
import { Badge } from '@/shared/ui/Badge';
import { Column, Row } from '@/shared/ui/Layout';
import { ListGroup } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { spacing, type Tone } from '@/theme';

const ACTION_TONES: Record<ImportAction, Tone> = {
  create: 'success',
  update: 'brand',
  unchanged: 'neutral',
};

/** The first rows as the server has understood them. */
export function SampleSection({ rows }: { rows: ImportPreviewRow[] }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  function buildLines(row: ImportPreviewRow): string[] {
    if (row.action === 'update') return row.changes.map(describeChange);
    return [
      joinDetails(row.number, formatPhone(row.localPhone)),
      joinDetails(
        row.planName,
        formatRupiah(row.effectivePrice),
        t('subscribers.detail.dueDayValue', { day: row.dueDay }),
      ),
      row.address,
      joinDetails(
        row.status !== 'active' && t(`common.subscriberStatuses.${row.status}`),
        row.arrears > 0 &&
          t('subscriberImport.report.rowArrears', { amount: formatRupiah(row.arrears) }),
      ),
    ].filter(Boolean);
  }

  return (
    <Section title={t('subscriberImport.report.samples')}>
      <ListGroup>
        {rows.map(row => (
          <Column key={row.row} style={styles.row}>
            <Row align="flex-start">
              <Text variant="strong" numberOfLines={3} style={styles.name}>
                {row.name}
              </Text>
              <Badge
                tone={ACTION_TONES[row.action]}
                label={t(`subscriberImport.report.actions.${row.action}`)}
              />
            </Row>
            {buildLines(row).map(line => (
              <Text key={line} variant="caption">
                {line}
              </Text>
            ))}
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  name: { flex: 1 },
});
