import { useState } from 'react';

import type { TicketPriority, TicketStatus, TicketType } from '@/services/api';
import type { Selection } from '@/shared/form/rules';
import { useSearch } from '@/shared/hooks/useSearch';

/** The filters of `TicketFilterSheet`. */
export interface SheetFilters {
  type?: TicketType;
  priority?: TicketPriority;
  assignee?: Selection;
  scheduledToday?: boolean;
}

/** The search, status chip and filter sheet of the Tickets tab, as list parameters. */
export function useTicketFilters() {
  const { search, inputProps, clearSearch } = useSearch();
  const [status, setStatus] = useState<TicketStatus>();
  const [sheetFilters, setSheetFilters] = useState<SheetFilters>({});
  const { assignee, ...otherFilters } = sheetFilters;
  const countParameters = { ...otherFilters, assigneeId: assignee?.id, search };
  const sheetFilterCount = Object.values(sheetFilters).filter(Boolean).length;

  return {
    searchInput: inputProps,
    status,
    setStatus,
    sheetFilters,
    setSheetFilters,
    sheetFilterCount,
    countParameters,
    listParameters: { ...countParameters, status: status && [status] },
    isNarrowed: search !== '' || sheetFilterCount > 0,
    resetFilters() {
      clearSearch();
      setStatus(undefined);
      setSheetFilters({});
    },
  };
}
