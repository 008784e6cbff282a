import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/services/store/hooks';
import type { AttendanceState } from '@/services/tracking/attendanceState';
import {
  type AccessProblem,
  isBlockingProblem,
  resolveAccessProblem,
} from '@/services/tracking/locationAccess';
import { describeShift } from '@/shared/attendance/describeAttendance';
import { useAttendanceCapture } from '@/shared/attendance/useAttendanceCapture';
import { useAccessPolling, useAccessProblem } from '@/shared/attendance/useLocationAccess';
import { formatLongDate, formatTime } from '@/shared/format/dates';
import { useAction } from '@/shared/hooks/useAction';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { LocationBadge } from './LocationBadge';
import { useLocationFix } from '../hooks/useLocationFix';

function AccessExplanation({ problem }: { problem: AccessProblem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const resolveProblem = useAction(() => dispatch(resolveAccessProblem(problem)));
  const isFirstRequest = problem === 'undetermined';
  return (
    <Column gap="md">
      <Column gap="sm" style={styles.explanation}>
        <Summary
          icon={isFirstRequest ? 'map-marker-outline' : 'map-marker-alert-outline'}
          tone={isFirstRequest ? 'brand' : 'warning'}
          title={t(`tracking.access.${problem}.title`)}
        />
        <Text color="secondaryText">{t(`tracking.access.${problem}.message`)}</Text>
      </Column>
      {!isFirstRequest && (
        <Button
          variant={isBlockingProblem(problem) ? 'primary' : 'secondary'}
          icon="cog-outline"
          label={t(`tracking.access.${problem}.action`)}
          onPress={resolveProblem.run}
        />
      )}
    </Column>
  );
}

export function ClockCard({ attendance }: { attendance: AttendanceState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, workDay, now } = attendance;
  const problem = useAccessProblem();
  const canLocate = phase !== 'checkedOut' && !isBlockingProblem(problem);
  const fix = useLocationFix(canLocate);
  const { checkIn, checkOut, isRunning } = useAttendanceCapture(attendance, fix);
  useAccessPolling();

  return (
    <Card style={styles.card}>
      <Column align="center" gap="xs">
        <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.clock}>
          {formatTime(now)}
        </Text>
        <Row wrap align="baseline" justify="center" style={styles.date}>
          <Text variant="label">{formatLongDate(workDay.date)}</Text>
          <Text variant="caption" align="center">
            {describeShift(workDay)}
          </Text>
        </Row>
        {canLocate && <LocationBadge fix={fix} />}
        {phase === 'checkedOut' && (
          <Badge tone="brand" icon="check-circle-outline" label={t('attendance.dayComplete')} />
        )}
      </Column>
      {phase === 'notCheckedIn' && problem && problem !== 'backgroundDenied' && (
        <AccessExplanation problem={problem} />
      )}
      {phase === 'notCheckedIn' && (canLocate || problem === 'undetermined') && (
        <Button
          icon="login"
          label={t('attendance.checkIn')}
          isLoading={isRunning}
          onPress={checkIn}
        />
      )}
      {phase === 'checkedIn' && (
        <Button
          icon="logout"
          label={t('attendance.checkOut')}
          isLoading={isRunning}
          onPress={checkOut}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingTop: spacing.lg },
  clock: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  date: { rowGap: 0, marginBottom: spacing.sm },
  explanation: { padding: spacing.md, borderRadius: radius.button, backgroundColor: colors.fill },
}));
