import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import { isBlockingProblem, resolveAccessProblem } from '@/services/tracking/locationAccess';
import {
  gapDismissed,
  selectHasStartFailed,
  selectTrackingGap,
  type TrackingGap,
} from '@/services/tracking/trackingSlice';
import { formatTime } from '@/shared/format/dates';
import { useAction } from '@/shared/hooks/useAction';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { useAccessPolling, useAccessProblem } from './useLocationAccess';

function GapCard({ gap }: { gap: TrackingGap }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const openSettings = useAction(async () => {
    await links.openAppSettings();
    dispatch(gapDismissed());
  });
  return (
    <Card>
      <Summary
        icon="battery-alert-variant-outline"
        tone="warning"
        title={t('tracking.gap.title')}
        subtitle={`${formatTime(gap.startAt)}–${formatTime(gap.endAt)}`}
      />
      <Text color="secondaryText">{t('tracking.gap.message')}</Text>
      <Row wrap>
        <Button
          grow
          compact
          variant="neutral"
          label={t('tracking.gap.dismiss')}
          onPress={() => dispatch(gapDismissed())}
        />
        <Button
          grow
          variant="secondary"
          label={t('common.openSettings')}
          onPress={openSettings.run}
        />
      </Row>
    </Card>
  );
}

/** For a user who is checked in: what keeps their position from reaching the office. */
export function TrackingWarnings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAccessProblem();
  const gap = useAppSelector(selectTrackingGap);
  const hasStartFailed = useAppSelector(selectHasStartFailed);
  const resolveProblem = useAction(async () => problem && dispatch(resolveAccessProblem(problem)));
  useAccessPolling();

  if (problem) {
    return (
      <Banner
        tone={isBlockingProblem(problem) ? 'danger' : 'warning'}
        icon="map-marker-alert-outline"
        message={t(`tracking.access.${problem}.warning`)}
        action={{ label: t(`tracking.access.${problem}.action`), onPress: resolveProblem.run }}
      />
    );
  }
  if (hasStartFailed) return <Banner tone="danger" message={t('tracking.startFailed')} />;
  return gap && <GapCard gap={gap} />;
}
