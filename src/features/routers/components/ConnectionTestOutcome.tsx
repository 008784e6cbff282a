import { useTranslation } from 'react-i18next';

import { getFailureReason } from '@/shared/connection/failureReason';
import { getErrorMessage } from '@/shared/format/errors';
import { joinDetails, preventLineBreaks } from '@/shared/format/text';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { FailureBanner } from './FailureBanner';
import type { ConnectionTestResult } from '../hooks/useConnectionTest';
import { formatHardware } from '../routerAppearance';

export function ConnectionTestOutcome({ response, error, inputMessage }: ConnectionTestResult) {
  const { t } = useTranslation();
  const reason = getFailureReason(error);
  if (inputMessage) return <Banner tone="warning" message={inputMessage} />;
  if (reason) return <FailureBanner reason={reason} />;
  if (!response) return <Banner tone="danger" message={getErrorMessage(error)} />;
  return (
    <Card>
      <Summary
        icon="check-circle-outline"
        tone="success"
        title={t('routers.test.success')}
        subtitle={joinDetails(
          formatHardware(response.boardName, response.version),
          preventLineBreaks(t('routers.test.sessionCount', { count: response.activeSessions })),
        )}
      />
      {response.certificateFingerprint && (
        <Column gap="xs">
          <Text variant="caption">{t('routers.test.fingerprint')}</Text>
          <Text selectable variant="small">
            {response.certificateFingerprint}
          </Text>
        </Column>
      )}
    </Card>
  );
}
