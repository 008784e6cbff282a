import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/overlay/Sheet';
import { Column } from '@/shared/ui/Layout';

import { PersonCard } from './PersonCard';
import type { TrackedPerson } from '../freshness';

interface ClusterSheetProps {
  people: TrackedPerson[];
  serverNow: number;
  onSelect: (personId: string) => void;
  onClose: () => void;
}

/** Lists the people who share one marker. It closes itself after a selection. */
export function ClusterSheet({ people, serverNow, onSelect, onClose }: ClusterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tracking.map.clusterTitle')} onClose={onClose}>
      <Column gap="sm">
        {people.map(person => (
          <PersonCard
            key={person.id}
            person={person}
            serverNow={serverNow}
            onPress={() => {
              onClose();
              onSelect(person.id);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
