import { useTranslation } from 'react-i18next';

import {
  api,
  type RouterResponse,
  useCreateRouterMutation,
  useUpdateRouterMutation,
} from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import type { AppThunk } from '@/services/store/types';
import { type AppForm, useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

import {
  API_PORT,
  buildRouterSchema,
  type RouterFormOutput,
  type RouterFormValues,
} from '../routerSchema';

export type RouterFormState = AppForm<RouterFormValues, RouterFormOutput>;

/** A status request counts as a poll, so a new or corrected router does not wait for the next. */
function pollRouter(routerId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      api.endpoints.getRouterStatus.initiate(
        { routerId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    dispatch(api.util.invalidateTags(['routers']));
  };
}

/** Edits `router`, or creates a router without it. */
export function useRouterForm(router?: RouterResponse): RouterFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [createRouter] = useCreateRouterMutation();
  const [updateRouter] = useUpdateRouterMutation();

  return useAppForm({
    schema: buildRouterSchema(router),
    defaultValues: {
      name: router?.name ?? '',
      host: router?.host ?? '',
      port: String(router?.port ?? API_PORT),
      useTls: router?.useTls ?? false,
      resetCertificate: false,
      apiUser: router?.apiUser ?? '',
      apiPassword: '',
      isolationProfile: router?.isolationProfile ?? '',
      defaultProfile: router?.defaultProfile ?? '',
    },
    async onSubmit({ resetCertificate: _, ...routerCreate }, { idempotencyKey, changes }) {
      if (router) {
        await updateRouter({ routerId: router.id, routerUpdate: changes }).unwrap();
        if (router.lastStatus !== 'online') void dispatch(pollRouter(router.id));
      } else {
        const request = createRouter({ 'Idempotency-Key': idempotencyKey, routerCreate });
        void dispatch(pollRouter((await request.unwrap()).id));
      }
      toast.showSuccess(t('routers.form.saved'));
      navigation.goBack();
    },
  });
}
