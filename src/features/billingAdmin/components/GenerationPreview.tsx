import { useTranslation } from 'react-i18next';

import type { InvoiceGenerationPreview } from '@/services/api';
import { formatPeriod, toPeriod } from '@/shared/format/dates';
import { formatInteger } from '@/shared/format/money';
import { preventLineBreaks } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';

import { Figure } from './Figure';
import { TotalCard } from './TotalCard';

const COUNT_ROWS = [
  { name: 'invoiceCount', icon: 'receipt-text-plus-outline', tone: 'brand' },
  { name: 'skippedCount', icon: 'receipt-text-check-outline', tone: 'success' },
  { name: 'unbillableCount', icon: 'account-clock-outline', tone: 'neutral' },
] as const;

export function GenerationPreview({ preview }: { preview: InvoiceGenerationPreview }) {
  const today = useCompanyDate();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const month = preventLineBreaks(formatPeriod(preview.period));

  if (preview.invoiceCount === 0) {
    return preview.skippedCount > 0 ? (
      <EmptyState
        icon="receipt-text-check-outline"
        tone="success"
        title={t('billingAdmin.generate.billedTitle', { month })}
        message={t('billingAdmin.generate.billedMessage', { count: preview.skippedCount })}
      />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title={t('billingAdmin.generate.emptyTitle', { month })}
        message={t('billingAdmin.generate.emptyMessage')}
      >
        <Button
          variant="secondary"
          icon="plus"
          label={t('billingAdmin.generate.addSubscriber')}
          onPress={() => navigation.navigate('SubscriberForm')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {preview.period < toPeriod(today) && (
        <Banner tone="warning" message={t('billingAdmin.generate.pastMonth')} />
      )}
      <TotalCard
        label={t('billingAdmin.generate.total', { month })}
        amount={preview.totalAmount}
        caption={t('billing.invoiceCount', { count: preview.invoiceCount })}
      />
      <ListGroup>
        {COUNT_ROWS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`billingAdmin.generate.counts.${name}`)}
            subtitle={t(`billingAdmin.generate.countHints.${name}`)}
            trailing={<Figure value={formatInteger(preview[name])} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
