import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  fieldLimits,
  type SubscriberResponse,
  useCreateSubscriberMutation,
  useUpdateSubscriberMutation,
} from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { useProfileChangeOffer } from '@/shared/connection/useProfileChangeOffer';
import {
  integerRule,
  moneyRule,
  optionalRule,
  optionalSelectionRule,
  requiredSelectionRule,
  type Selection,
  textRule,
} from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatPhone } from '@/shared/format/text';
import { getCoordinates } from '@/shared/location/coordinates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

export const DEFAULT_DUE_DAY = 10;

const limits = fieldLimits.SubscriberCreate;
const createSchema = z.object({
  name: textRule(limits.name),
  planId: requiredSelectionRule,
  phone: textRule(limits.phone),
  address: textRule(limits.address),
  area: textRule(limits.area),
  pin: z.custom<Coordinates | null>(),
  routerId: optionalSelectionRule,
  pppUsername: optionalRule(textRule(limits.pppUsername)),
  odp: textRule(limits.odp),
  collectorId: optionalSelectionRule,
  dueDay: optionalRule(integerRule(limits.dueDay)).transform(day => day ?? DEFAULT_DUE_DAY),
  customPrice: optionalRule(moneyRule(limits.customPrice)),
  billingStartPeriod: optionalRule(z.string()),
  number: textRule(limits.number),
  notes: textRule(limits.notes),
});
const updateSchema = createSchema.extend({ number: textRule(fieldLimits.SubscriberUpdate.number) });

function buildSelection(id?: string | null, name?: string | null): Selection | null {
  return id && name ? { id, name } : null;
}

function buildDefaultValues(subscriber: Partial<SubscriberResponse> = {}) {
  return {
    name: subscriber.name ?? '',
    planId: buildSelection(subscriber.planId, subscriber.planName),
    phone: formatPhone(subscriber.phone ?? ''),
    address: subscriber.address ?? '',
    area: subscriber.area ?? '',
    pin: getCoordinates(subscriber),
    routerId: buildSelection(subscriber.routerId, subscriber.routerName),
    pppUsername: subscriber.pppUsername ?? '',
    odp: subscriber.odp ?? '',
    collectorId: buildSelection(subscriber.collectorId, subscriber.collectorName),
    dueDay: String(subscriber.dueDay ?? DEFAULT_DUE_DAY),
    customPrice: String(subscriber.customPrice ?? ''),
    billingStartPeriod: subscriber.billingStartPeriod ?? '',
    number: subscriber.number ?? '',
    notes: subscriber.notes ?? '',
  };
}

/** Replaces `pin` with the request's `lat` and `lng`, which are sent together or not at all. */
function flattenPin<Values extends { pin?: Coordinates | null }>({ pin, ...values }: Values) {
  return { ...values, ...(pin === null ? { lat: null, lng: null } : pin) };
}

/** Edits `subscriber`, or creates a subscriber without it. */
export function useSubscriberForm(subscriber?: SubscriberResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const offerProfileChange = useProfileChangeOffer();
  const [createSubscriber] = useCreateSubscriberMutation();
  const [updateSubscriber] = useUpdateSubscriberMutation();

  return useAppForm({
    schema: subscriber ? updateSchema : createSchema,
    defaultValues: buildDefaultValues(subscriber),
    async onSubmit(values, { idempotencyKey, changes }) {
      if (!subscriber) {
        const request = { 'Idempotency-Key': idempotencyKey, subscriberCreate: flattenPin(values) };
        const { id } = await createSubscriber(request).unwrap();
        toast.showSuccess(t('subscribers.form.added'));
        // The next steps, a PPP secret and an installation ticket, start from the detail screen.
        navigation.replace('SubscriberDetail', { subscriberId: id });
        return;
      }
      const request = { subscriberId: subscriber.id, subscriberUpdate: flattenPin(changes) };
      const updated = await updateSubscriber(request).unwrap();
      toast.showSuccess(t('subscribers.form.saved'));
      navigation.goBack();
      if (changes.planId) offerProfileChange(updated);
    },
  });
}

export type SubscriberFormControl = ReturnType<typeof useSubscriberForm>['control'];
