import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CompactInvoice } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import { enqueueActions, type NewAction, submitAction } from '@/services/sync';
import { getTotalBalance, isOutstanding, sortOldestFirst } from '@/shared/billing/invoices';
import { moneyRule, optionalSelectionRule, type Selection } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

import type { BillingAccount } from './useBillingAccount';
import { createPaymentActions, type PaymentInput } from '../paymentActions';

function createSchema(balance: number) {
  return z.object({
    amount: moneyRule({ minimum: 1, maximum: balance }),
    method: z.enum(['cash', 'transfer']),
    transfer: z.object({ photoUri: z.string(), date: z.string() }),
    collectorId: optionalSelectionRule,
  });
}

/** Without `invoiceId`, every outstanding invoice starts selected. */
export function usePaymentForm(account: BillingAccount, invoiceId: string | undefined) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // An invoice that was added here is payable before `account` is refreshed.
  const [addedInvoices, setAddedInvoices] = useState<CompactInvoice[]>([]);
  // The queued payment counts against `account` at once, which must not change the open form.
  const [submittedInvoices, setSubmittedInvoices] = useState<CompactInvoice[]>();
  const knownInvoices = [
    ...account.invoices,
    ...addedInvoices.filter(added => !account.invoices.some(({ id }) => id === added.id)),
  ];
  const invoices = submittedInvoices ?? sortOldestFirst(knownInvoices.filter(isOutstanding));

  const [selectedIds, setSelectedIds] = useState(
    invoiceId ? [invoiceId] : invoices.map(invoice => invoice.id),
  );
  const selectedInvoices = invoices.filter(invoice => selectedIds.includes(invoice.id));
  const balance = getTotalBalance(selectedInvoices);

  /** Several payments are stored together, so that a crash cannot record only some of the money. */
  async function storePayments(actions: NewAction[]): Promise<string[]> {
    const [action] = actions;
    if (action && actions.length === 1) return [await dispatch(submitAction(action))];
    return dispatch(enqueueActions(actions));
  }

  const form = useAppForm({
    schema: createSchema(balance),
    defaultValues: {
      amount: String(balance),
      method: 'cash',
      transfer: { photoUri: '', date: '' },
      collectorId: null,
    },
    async onSubmit({ transfer, ...values }) {
      const transferFields = {
        photoUri: transfer.photoUri || undefined,
        transferDate: transfer.date || null,
      };
      const input: PaymentInput = {
        ...values,
        collectorName: collector?.name,
        ...(values.method === 'transfer' && transferFields),
      };
      setSubmittedInvoices(invoices);
      try {
        const actions = createPaymentActions(account.subscriber, selectedInvoices, input);
        const actionIds = await storePayments(actions);
        navigation.replace('Receipt', { actionIds });
      } catch (error) {
        setSubmittedInvoices(undefined);
        throw error;
      }
    },
  });

  const collector: Selection | null = useWatch({ control: form.control, name: 'collectorId' });

  function fillBalance() {
    form.setValue('amount', String(balance), { shouldValidate: balance > 0 });
  }

  // Runs after the render, since the amount is validated against the new selection's schema.
  const handleSelectionChange = useEffectEvent(fillBalance);
  useEffect(() => handleSelectionChange(), [selectedIds]);

  function selectInvoices(nextInvoices: CompactInvoice[]) {
    setSelectedIds(nextInvoices.map(invoice => invoice.id));
  }

  return {
    form,
    invoices,
    selectedInvoices,
    balance,
    fillBalance,
    selectInvoices,
    addInvoice(invoice: CompactInvoice) {
      setAddedInvoices([...addedInvoices, invoice]);
      selectInvoices([...selectedInvoices, invoice]);
    },
  };
}

export type PaymentFormState = ReturnType<typeof usePaymentForm>;
