import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Layout';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { SectionHeader } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

export function SetupGuide({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const steps = [
    { name: 'company', icon: 'domain', open: () => navigate('Company') },
    { name: 'plan', icon: 'speedometer', open: () => navigate('PlanForm') },
    { name: 'router', icon: 'router-network', open: () => navigate('RouterForm') },
    {
      name: 'subscribers',
      icon: 'account-group-outline',
      open: () => navigate('Tabs', { screen: 'Subscribers' }),
    },
    { name: 'staff', icon: 'account-hard-hat-outline', open: () => navigate('StaffForm') },
  ] as const;
  const doneCount = steps.filter(step => progress[step.name]).length;
  const progressLabel = t('dashboard.setup.progress', { doneCount, stepCount: steps.length });

  return (
    <>
      <Card>
        <Column gap="xs">
          <SectionHeader title={t('dashboard.setup.title')} caption={progressLabel} />
          <Text color="secondaryText">{t('dashboard.setup.message')}</Text>
        </Column>
        <ProgressBar fraction={doneCount / steps.length} label={progressLabel} />
      </Card>
      <ListGroup>
        {steps.map(({ name, icon, open }) => {
          const title = t(`dashboard.setup.${name}.title`);
          return progress[name] ? (
            <ListRow
              key={name}
              icon={icon}
              tone="success"
              title={title}
              trailing={<Badge tone="success" icon="check" label={t('common.done')} />}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              subtitle={t(`dashboard.setup.${name}.detail`)}
              onPress={open}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
