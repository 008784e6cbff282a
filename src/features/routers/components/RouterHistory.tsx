import { useTranslation } from 'react-i18next';

import type { RouterHistoryRange, RouterHistoryResponse } from '@/services/api';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { type DataQuery, getQueryData, QueryFallback } from '@/shared/ui/QueryContent';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { HistoryChart } from './HistoryChart';

const MIN_POINT_COUNT = 2;
const RANGES: RouterHistoryRange[] = ['day', 'week'];

interface RouterHistoryProps {
  query: DataQuery<RouterHistoryResponse>;
  range: RouterHistoryRange;
  onRangeChange: (range: RouterHistoryRange) => void;
}

export function RouterHistory({ query, range, onRangeChange }: RouterHistoryProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('routers.history.range')}
        options={RANGES.map(value => ({ value, label: t(`routers.history.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
      <HistoryCharts query={query} range={range} />
    </>
  );
}

function HistoryCharts({ query, range }: Omit<RouterHistoryProps, 'onRangeChange'>) {
  const { t } = useTranslation();
  const points = getQueryData(query)?.points;
  if (!points) return <QueryFallback compact query={query} />;
  if (points.filter(point => point.cpuLoad !== null).length < MIN_POINT_COUNT) {
    return (
      <Card>
        <EmptyState
          compact
          icon="chart-line"
          title={t('routers.history.emptyTitle')}
          message={t('routers.history.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <HistoryChart metric="cpuLoad" range={range} points={points} />
      <HistoryChart metric="activeSessions" range={range} points={points} />
    </>
  );
}
