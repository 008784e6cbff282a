import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SecretImportResponse } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SearchBar } from '@/shared/ui/SearchBar';
import { SectionHeader } from '@/shared/ui/Section';

import { SecretImportSheet } from '../components/SecretImportSheet';
import { useSecretSelection } from '../hooks/useSecretSelection';
import type { UnlinkedSecret } from '../secretImport';

export function SecretImportScreen({ route }: StackScreenProps<'SecretImport'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { routerId } = route.params;
  const secrets = useSecretSelection(routerId);
  const { query, secretCount, selection, selectedUsernames, setSelected } = secrets;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleUsernames = query.items?.map(({ id }) => id) ?? [];
  const isAllSelected = visibleUsernames.every(name => selection.has(name));
  const count = selectedUsernames.length;
  // The new list may no longer contain a secret, so nothing is selected or imported until it loads.
  const isReloading = query.isFetching;

  function closeSheet() {
    setIsSheetOpen(false);
    // An import that failed halfway has also removed secrets from the list.
    void query.refetch();
  }

  function handleImported({ importedCount }: SecretImportResponse) {
    if (importedCount === secretCount) return navigation.goBack();
    setSelected(selectedUsernames, false);
    secrets.clearFilters();
  }

  const profileOptions = [...secrets.countByProfile].map(([value, profileCount]) => ({
    value,
    label: `${value} (${profileCount})`,
  }));
  const toolbar = secretCount > 0 && (
    <>
      <SearchBar placeholder={t('routers.import.search')} {...secrets.searchInput} />
      <Chips<string | null>
        accessibilityLabel={t('routers.profile.label')}
        options={[{ value: null, label: t('routers.import.allProfiles') }, ...profileOptions]}
        value={secrets.profile}
        onChange={secrets.setProfile}
      />
    </>
  );
  const selectAllAction = {
    label: t(isAllSelected ? 'routers.import.selectNone' : 'routers.import.selectAll'),
    onPress: () => setSelected(visibleUsernames, !isAllSelected),
  };
  const header = visibleUsernames.length > 0 && (
    <SectionHeader
      title={
        isReloading
          ? t('common.loading')
          : t('routers.import.secretCount', { count: visibleUsernames.length })
      }
      action={isReloading ? undefined : selectAllAction}
    />
  );
  const footer = secretCount > 0 && (
    <Button
      label={count > 0 ? t('routers.import.count', { count }) : t('routers.import.selectFirst')}
      disabled={count === 0 || isReloading}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen title={t('routers.import.title')} toolbar={toolbar} footer={footer}>
      <PagedList
        query={query}
        scrollResetKey={`${secrets.profile}:${secrets.searchInput.value}`}
        header={header}
        renderItem={secret => (
          <SecretCard
            secret={secret}
            isSelected={selection.has(secret.id)}
            isOutdated={isReloading}
            onChange={isSelected => setSelected([secret.id], isSelected)}
          />
        )}
        empty={
          secretCount > 0 ? (
            <NoResults onClear={secrets.clearFilters} />
          ) : (
            <EmptyState icon="check-all" tone="success" title={t('routers.import.emptyTitle')} />
          )
        }
      />
      {isSheetOpen && (
        <SecretImportSheet
          routerId={routerId}
          pppUsernames={selectedUsernames}
          onImported={handleImported}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

interface SecretCardProps {
  secret: UnlinkedSecret;
  isSelected: boolean;
  isOutdated: boolean;
  onChange: (isSelected: boolean) => void;
}

function SecretCard({ secret, isSelected, isOutdated, onChange }: SecretCardProps) {
  const { t } = useTranslation();
  return (
    <Card isSelected={isSelected} isOutdated={isOutdated} onPress={() => onChange(!isSelected)}>
      <Summary
        leading={<CheckboxIcon isChecked={isSelected} />}
        title={secret.id}
        subtitle={joinDetails(secret.profile, secret.comment)}
        badge={secret.isBlocked && <Badge tone="danger" label={t('routers.mismatches.blocked')} />}
      />
    </Card>
  );
}
