import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SubscriberImportResult } from '@/services/api';
import { formatInteger } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { ImportReport } from './ImportReport';

export function ResultStep({ result }: { result: SubscriberImportResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = result.createdCount + result.updatedCount;
  const { rejectedCount } = result;

  return (
    <Screen
      title={t('subscriberImport.title')}
      backIcon="close"
      footer={
        <Button
          label={t('subscriberImport.result.seeSubscribers')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Subscribers' })}
        />
      }
    >
      <ScrollContent>
        <View>
          <EmptyState
            icon="check-bold"
            tone="success"
            title={t('subscriberImport.result.title', { count, value: formatInteger(count) })}
            message={
              rejectedCount > 0
                ? t('subscriberImport.result.rejected', { count: rejectedCount })
                : t('subscriberImport.result.complete')
            }
          />
        </View>
        <ImportReport result={result} />
      </ScrollContent>
    </Screen>
  );
}
