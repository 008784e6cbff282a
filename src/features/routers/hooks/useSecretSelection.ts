import { useMemo, useState } from 'react';

import { useSearch } from '@/shared/hooks/useSearch';

import { useListUnlinkedSecretsQuery } from '../secretImport';

/** A router's unlinked secrets, filtered by profile and search, and those chosen for an import. */
export function useSecretSelection(routerId: string) {
  const query = useListUnlinkedSecretsQuery({ routerId });
  const { search, inputProps, clearSearch } = useSearch();
  const [profile, setProfile] = useState<string | null>(null);
  const [selection, setSelection] = useState<ReadonlySet<string>>(new Set());
  const secrets = query.currentData;

  const matches = useMemo(
    () =>
      secrets?.filter(
        secret =>
          (profile === null || secret.profile === profile) &&
          `${secret.id} ${secret.comment}`.toLowerCase().includes(search.toLowerCase()),
      ),
    [secrets, profile, search],
  );
  const countByProfile = new Map<string, number>();
  for (const secret of secrets ?? []) {
    countByProfile.set(secret.profile, (countByProfile.get(secret.profile) ?? 0) + 1);
  }

  function setSelected(pppUsernames: string[], isSelected: boolean) {
    const nextSelection = new Set(selection);
    for (const name of pppUsernames) {
      if (isSelected) nextSelection.add(name);
      else nextSelection.delete(name);
    }
    setSelection(nextSelection);
  }

  function clearFilters() {
    clearSearch();
    setProfile(null);
  }

  return {
    query: { ...query, items: matches },
    secretCount: secrets?.length ?? 0,
    countByProfile,
    profile,
    setProfile,
    searchInput: inputProps,
    clearFilters,
    selection,
    // A secret that has left the list since it was selected is not imported.
    selectedUsernames: (secrets ?? []).map(({ id }) => id).filter(id => selection.has(id)),
    setSelected,
  };
}
