import { useTranslation } from 'react-i18next';

import type { ArrearsAge, ArrearsBucket } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { Column, Divider } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Section } from '@/shared/ui/Section';
import { Touchable } from '@/shared/ui/Touchable';
import type { Tone } from '@/theme';

import { Figure } from './Figure';

const AGE_TONES: Record<ArrearsAge, Tone> = {
  not_due: 'info',
  days_1_to_30: 'warning',
  days_31_to_60: 'danger',
  days_61_to_90: 'danger',
  over_90_days: 'danger',
};

/** Every outstanding invoice as of today, whichever month the report shows. */
export function ReportArrears({ buckets }: { buckets: ArrearsBucket[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grandTotal = buckets.reduce((sum, bucket) => sum + bucket.total, 0);
  const title = t('billing.list.views.overdue');
  const action = {
    label: t('billingAdmin.report.seeOverdue'),
    onPress: () => navigation.navigate('InvoiceList', { title, filters: { overdue: true } }),
  };

  function openInvoices(age: ArrearsAge) {
    navigation.navigate('InvoiceList', {
      title: t(`billingAdmin.report.ages.${age}`),
      filters: { status: 'outstanding', age },
    });
  }

  return (
    <Section title={t('billingAdmin.report.arrears')} action={action}>
      <Card>
        {buckets.map(({ age, invoiceCount, total }) => (
          <Touchable key={age} disabled={invoiceCount === 0} onPress={() => openInvoices(age)}>
            <Column gap="xs">
              <Summary
                title={t(`billingAdmin.report.ages.${age}`)}
                subtitle={t('billing.invoiceCount', { count: invoiceCount })}
                trailing={<Figure isLink={invoiceCount > 0} value={formatRupiah(total)} />}
              />
              <ProgressBar
                height={6}
                tone={AGE_TONES[age]}
                fraction={grandTotal === 0 ? 0 : total / grandTotal}
                label={t(`billingAdmin.report.ages.${age}`)}
              />
            </Column>
          </Touchable>
        ))}
        <Divider />
        <Summary
          title={t('billingAdmin.report.total')}
          trailing={<Figure value={formatRupiah(grandTotal)} />}
        />
      </Card>
    </Section>
  );
}
