import { useTranslation } from 'react-i18next';

import { MAX_MONTHS_AHEAD } from '@/config';
import { addMonths, formatPeriod, toPeriod } from '@/shared/format/dates';
import { preventLineBreaks } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { GenerationPreview } from '../components/GenerationPreview';
import { OnlineButton } from '../components/OnlineButton';
import { useInvoiceGeneration } from '../hooks/useInvoiceGeneration';

export function GenerateInvoicesScreen({ navigation }: StackScreenProps<'GenerateInvoices'>) {
  const today = useCompanyDate();
  const { t } = useTranslation();
  const { period, selectPeriod, query, result, confirmGeneration } = useInvoiceGeneration();
  const preview = query.currentData;
  const month = preventLineBreaks(formatPeriod(period));

  function renderFooter() {
    if (!preview) return null;
    if (!result && preview.invoiceCount > 0) {
      return (
        <OnlineButton
          label={t('billingAdmin.generate.submit', { count: preview.invoiceCount })}
          onPress={() => confirmGeneration(preview)}
        />
      );
    }
    if (!result && preview.skippedCount === 0) return null;
    return (
      <Button
        label={t('billingAdmin.generate.viewInvoices')}
        onPress={() =>
          navigation.replace('InvoiceList', { title: month, filters: { month: period } })
        }
      />
    );
  }

  return (
    <Screen
      title={t('billingAdmin.generate.title')}
      toolbar={
        <MonthPicker
          value={period}
          onChange={selectPeriod}
          maxPeriod={addMonths(toPeriod(today), MAX_MONTHS_AHEAD)}
        />
      }
      footer={renderFooter()}
    >
      {result ? (
        <ScrollContent>
          <EmptyState
            icon="check-bold"
            tone="success"
            title={t('billingAdmin.generate.resultTitle', { count: result.createdCount })}
            message={t('billingAdmin.generate.resultMessage', {
              count: result.skippedCount,
              month,
            })}
          />
        </ScrollContent>
      ) : (
        <QueryContent query={query}>{data => <GenerationPreview preview={data} />}</QueryContent>
      )}
    </Screen>
  );
}
