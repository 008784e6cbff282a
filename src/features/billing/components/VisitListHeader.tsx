import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/overlay/ToastProvider';
import { Chips } from '@/shared/ui/Chips';
import { Column } from '@/shared/ui/Layout';
import { SectionHeader } from '@/shared/ui/Section';
import type { Option } from '@/shared/ui/SegmentedControl';

import type { CollectorToday, VisitFilter } from '../hooks/useCollectorToday';

export function VisitListHeader({ today }: { today: CollectorToday }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { order, areaCounts, dueCount, deferredCount } = today;
  if (dueCount + deferredCount === 0) return null;

  function toggleOrder() {
    if (today.hasPosition) today.setOrder(order === 'distance' ? 'overdue' : 'distance');
    else toast.showError(t('billing.today.noPosition'));
  }

  const options: Option<VisitFilter>[] = [
    { value: 'all', label: t('billing.today.allAreas', { count: dueCount }) },
    ...areaCounts.map(([area, count]) => ({
      value: `area:${area}` as const,
      label: `${area} ${count}`,
    })),
  ];
  if (deferredCount > 0) {
    options.push({
      value: 'deferred',
      label: t('billing.today.promised', { count: deferredCount }),
    });
  }

  return (
    <Column gap="md">
      <SectionHeader
        title={t('billing.today.toCollect')}
        action={{ label: t(`billing.today.sort.${order}`), onPress: toggleOrder }}
      />
      {options.length > 1 && (
        <Chips
          accessibilityLabel={t('billing.today.area')}
          options={options}
          value={today.filter}
          onChange={today.setFilter}
        />
      )}
    </Column>
  );
}
