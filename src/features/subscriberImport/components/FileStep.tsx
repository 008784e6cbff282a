import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { StepIndicator } from './StepIndicator';

const TIPS = [
  { name: 'columns', icon: 'table-column', tone: 'brand' },
  { name: 'preview', icon: 'eye-check-outline', tone: 'success' },
  { name: 'repeat', icon: 'repeat', tone: 'accent' },
] as const;

interface FileStepProps {
  isPicking: boolean;
  onPickFile: () => void;
}

export function FileStep({ isPicking, onPickFile }: FileStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('subscriberImport.title')}
      toolbar={<StepIndicator step="file" />}
      footer={
        <Button
          icon="file-upload-outline"
          label={t('subscriberImport.file.choose')}
          isLoading={isPicking}
          onPress={onPickFile}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="microsoft-excel"
          tone="success"
          title={t('subscriberImport.file.title')}
          message={t('subscriberImport.file.message')}
        />
        <ListGroup>
          {TIPS.map(({ name, ...appearance }) => (
            <ListRow
              key={name}
              {...appearance}
              title={t(`subscriberImport.file.tips.${name}.title`)}
              subtitle={t(`subscriberImport.file.tips.${name}.message`)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="router-network"
            tone="info"
            title={t('subscriberImport.file.routerTitle')}
            subtitle={t('subscriberImport.file.routerMessage')}
            onPress={() => navigation.navigate('RouterList')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
