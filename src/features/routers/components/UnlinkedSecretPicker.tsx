import { useTranslation } from 'react-i18next';

import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';

import { describeMismatch } from '../describeMismatch';
import { useMismatches } from '../hooks/useMismatches';

interface UnlinkedSecretPickerProps {
  routerId: string;
  onSelect: (pppUsername: string) => void;
  onClose: () => void;
}

export function UnlinkedSecretPicker({ routerId, onSelect, onClose }: UnlinkedSecretPickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  return (
    <SelectSheet
      title={t('routers.fixes.linkSecret')}
      query={useMismatches({ routerId, search, kind: 'secret_without_subscriber' })}
      searchInput={inputProps}
      describeItem={describeMismatch}
      empty={<EmptyState icon="key-outline" title={t('routers.import.emptyTitle')} />}
      onSelect={({ pppUsername }) => pppUsername && onSelect(pppUsername)}
      onClose={onClose}
    />
  );
}
