import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatLongDate, formatMonthName } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import { useNow } from '@/shared/hooks/useNow';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { NotificationBell } from '@/shared/notifications/NotificationBell';
import { Hero } from '@/shared/ui/Hero';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { HeroSkeleton } from './HeroSkeleton';
import { StatusTiles } from './StatusTiles';

const DATE_UPDATE_INTERVAL_MS = 60_000;

interface DashboardHeroProps {
  dashboard?: Dashboard;
  isLoading: boolean;
}

export function DashboardHero({ dashboard, isLoading }: DashboardHeroProps) {
  // Renders the date again when the language changes.
  useTranslation();
  const { displayName } = useCurrentUser();
  const now = useNow(DATE_UPDATE_INTERVAL_MS);
  return (
    <Hero name={displayName} subtitle={formatLongDate(now)} action={<NotificationBell />}>
      {isLoading && <HeroSkeleton />}
      {dashboard?.setup.subscribers && (
        <>
          <UnpaidSummary dashboard={dashboard} />
          <StatusTiles dashboard={dashboard} />
        </>
      )}
    </Hero>
  );
}

function UnpaidSummary({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ProgressContainer = useIsShortWindow() ? Row : Column;
  const { periodBilledTotal, periodPaidTotal } = dashboard;
  // Rounded down, so that 100% means that nothing is left.
  const percent = Math.floor((periodPaidTotal * 100) / periodBilledTotal);
  const month = formatMonthName(dashboard.currentPeriod);
  const progressLabel = t('dashboard.collected', { percent, month });
  return (
    <Column gap="sm">
      <Touchable
        onPress={() => navigation.navigate('InvoiceList', { filters: { status: 'outstanding' } })}
      >
        <Text variant="caption" color="heroSecondaryText">
          {t('dashboard.unpaid', { count: dashboard.unpaidInvoiceCount })}
        </Text>
        <Row justify="space-between">
          <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {formatRupiah(dashboard.unpaidTotal)}
          </Text>
          <Icon name="chevron-right" color="onPrimary" />
        </Row>
      </Touchable>
      {periodBilledTotal > 0 && (
        <ProgressContainer gap="sm">
          <View style={styles.progress}>
            <ProgressBar tone="hero" fraction={percent / 100} label={progressLabel} />
          </View>
          <Text variant="caption" color="heroSecondaryText" style={styles.progressLabel}>
            {progressLabel}
          </Text>
        </ProgressContainer>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, minWidth: 48 },
  progressLabel: { flexShrink: 1 },
});
