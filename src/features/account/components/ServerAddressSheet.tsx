import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import type { Health } from '@/services/api';
import { type ApiError, createTransportError } from '@/services/api/errors';
import { sendRequest } from '@/services/api/http';
import { useDevice } from '@/services/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import { selectServerUrl, serverUrlChanged } from '@/services/store/preferencesSlice';
import { TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { useAppForm } from '@/shared/form/useAppForm';
import { useToast } from '@/shared/overlay/ToastProvider';

import { formatServerAddress, parseServerAddress } from '../serverAddress';

const schema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string({ error: () => i18n.t('account.server.invalid') })),
});

function createAddressError(cause?: ApiError): ApiError {
  const isUnreachable = cause?.code === 'network_error' || cause?.code === 'timeout';
  const fieldErrors = { serverUrl: isUnreachable ? 'server_unreachable' : 'server_not_sambung' };
  return { ...createTransportError('invalid_response'), fieldErrors };
}

export function ServerAddressSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { fetch } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useAppForm({
    schema,
    defaultValues: { serverUrl: formatServerAddress(useAppSelector(selectServerUrl)) },
    async onSubmit({ serverUrl }) {
      const result = await sendRequest({ fetch, serverUrl, token: null }, { url: '/health' });
      if (result.error?.status && result.error.status >= 500) throw result.error;
      if (result.error || (result.data as Health | null)?.service !== 'sambung') {
        throw createAddressError(result.error);
      }
      dispatch(serverUrlChanged(serverUrl));
      toast.showSuccess(t('account.server.connected'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('account.server.title')}
      form={form}
      submitLabel={t('account.server.connect')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="serverUrl"
        label={t('account.server.address')}
        hint={t('account.server.hint')}
        placeholder="isp.example.net"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
