import { useTranslation } from 'react-i18next';

import { type AmountTotal, type CompactInvoice, useGetInvoiceSummaryQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { getOverdueDays, getTotalBalance, isOutstanding } from '@/shared/billing/invoices';
import { formatPeriod } from '@/shared/format/dates';
import { formatInteger, formatRupiah } from '@/shared/format/money';
import { joinDetails, preventLineBreaks } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Stats } from '@/shared/ui/Stats';

import type { InvoiceFilters } from '../hooks/useInvoiceFilters';
import { useCachedAccounts } from '../hooks/useLocalInvoices';
import { isOutstandingFilter } from '../localInvoices';

function sumBalances(invoices: CompactInvoice[]): AmountTotal {
  return { count: invoices.length, total: getTotalBalance(invoices) };
}

/** A collector's totals come from the offline cache, so they include the queued payments. */
function useTotals() {
  const isAdmin = useCurrentUser().role === 'admin';
  const today = useCompanyDate();
  const summary = useGetInvoiceSummaryQuery(undefined, { skip: !isAdmin }).data;
  const invoices = useCachedAccounts().data?.flatMap(account => account.invoices);
  const cachedTotals = invoices && {
    outstanding: sumBalances(invoices.filter(isOutstanding)),
    overdue: sumBalances(invoices.filter(invoice => getOverdueDays(invoice, today) > 0)),
  };
  return {
    totals: summary ?? cachedTotals,
    unbilledPeriod: summary?.isCurrentPeriodBilled === false ? summary.currentPeriod : null,
  };
}

export function InvoiceListHeader({ state }: { state: InvoiceFilters }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { totals, unbilledPeriod } = useTotals();
  const { filters } = state;
  if (filters.subscriberId || filters.search || !isOutstandingFilter(filters)) return null;

  const reminderButton = (
    <Button
      variant="secondary"
      icon="whatsapp"
      label={t('billing.reminder.next')}
      onPress={() => navigation.navigate('Reminders', { filters })}
    />
  );
  if (!totals || state.isNarrowed || filters.collectorId || filters.age) return reminderButton;

  return (
    <>
      {unbilledPeriod && (
        <Banner
          tone="info"
          icon="calendar-alert-outline"
          message={t('billing.list.notBilled', {
            period: preventLineBreaks(formatPeriod(unbilledPeriod)),
          })}
          action={{
            label: t('billing.list.generateShort'),
            onPress: () => navigation.navigate('GenerateInvoices'),
          }}
        />
      )}
      <Card>
        <Stats
          items={(['outstanding', 'overdue'] as const).map(view => ({
            label: joinDetails(t(`billing.list.views.${view}`), formatInteger(totals[view].count)),
            value: formatRupiah(totals[view].total),
            tone: view === 'overdue' && totals.overdue.count > 0 ? 'danger' : undefined,
          }))}
        />
        {reminderButton}
      </Card>
    </>
  );
}
