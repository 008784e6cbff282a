import { useState } from 'react';

import type { ListInvoicesApiArg } from '@/services/api';
import type { Selection } from '@/shared/form/rules';
import { useSearch } from '@/shared/hooks/useSearch';

export const INVOICE_VIEWS = [
  'outstanding',
  'overdue',
  'unpaid',
  'partial',
  'paid',
  'void',
  'all',
] as const;

export type InvoiceView = (typeof INVOICE_VIEWS)[number];

/** The filters that are set in a sheet. */
export interface InvoiceRefinements {
  month: string;
  collector: Selection | null;
  unassigned: boolean;
}

export const NO_REFINEMENTS: InvoiceRefinements = { month: '', collector: null, unassigned: false };

function getViewFilters(view: InvoiceView): ListInvoicesApiArg {
  return {
    status: view === 'overdue' || view === 'all' ? undefined : view,
    overdue: view === 'overdue' || undefined,
  };
}

/** Any of `initialFilters` that has no control, such as `subscriberId`, always applies. */
export function useInvoiceFilters(initialFilters: ListInvoicesApiArg) {
  const { search, inputProps, clearSearch } = useSearch();
  const [view, setView] = useState<InvoiceView>(
    initialFilters.overdue ? 'overdue' : (initialFilters.status ?? 'all'),
  );
  const [refinements, setRefinements] = useState<InvoiceRefinements>({
    month: initialFilters.month ?? '',
    collector: null,
    unassigned: initialFilters.unassigned ?? false,
  });
  const filters: ListInvoicesApiArg = {
    ...initialFilters,
    ...getViewFilters(view),
    search: search || undefined,
    month: refinements.month || undefined,
    collectorId: refinements.collector?.id ?? initialFilters.collectorId,
    unassigned: refinements.unassigned || undefined,
  };
  const { unassigned, status, ...otherFilters } = filters;
  const refinementCount = Object.values(refinements).filter(Boolean).length;

  return {
    filters,
    searchInput: inputProps,
    view,
    setView,
    refinements,
    setRefinements,
    refinementCount,
    isNarrowed: search !== '' || refinementCount > 0,
    /** The list is of every outstanding invoice that has no collector. */
    isUnassignedView:
      Boolean(unassigned) && status === 'outstanding' && !Object.values(otherFilters).some(Boolean),
    clear() {
      clearSearch();
      setRefinements(NO_REFINEMENTS);
    },
  };
}

export type InvoiceFilters = ReturnType<typeof useInvoiceFilters>;
