import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  type RouterResponse,
  type RouterTestResponse,
  useCheckRouterConnectionMutation,
} from '@/services/api';
import { isApiError } from '@/services/api/errors';

import { accessSchema, isPasswordRequired, type RouterFormValues } from '../routerSchema';

export interface ConnectionTestResult {
  response?: RouterTestResponse;
  error?: unknown;
  /** What is wrong with the form's values. */
  inputMessage?: string;
}

/** Tests the form's current `values`. `result` is undefined once a tested field is edited. */
export function useConnectionTest(values: RouterFormValues, router?: RouterResponse) {
  const { t } = useTranslation();
  const [checkConnection, { isLoading }] = useCheckRouterConnectionMutation();
  const { host, port, useTls, resetCertificate, apiUser, apiPassword } = values;
  const access = { host, port, useTls, resetCertificate, apiUser, apiPassword };
  const [lastTest, setLastTest] = useState<{ access: object; result: ConnectionTestResult }>();

  async function requestResult(): Promise<ConnectionTestResult> {
    const { data: request } = accessSchema.safeParse(access);
    if (!request) return { inputMessage: t('routers.test.incomplete') };
    if (apiPassword === '' && isPasswordRequired(request, router)) {
      return { inputMessage: t('routers.test.passwordMissing') };
    }
    const { data: response, error } = await checkConnection({
      routerTestRequest: { ...request, apiPassword: apiPassword || null, routerId: router?.id },
    });
    if (isApiError(error) && 'host' in error.fieldErrors) {
      return { inputMessage: t('routers.form.hostInvalid') };
    }
    return { response, error };
  }

  return {
    runTest: async () => setLastTest({ access, result: await requestResult() }),
    isRunning: isLoading,
    result: !isLoading && shallowEqual(lastTest?.access, access) ? lastTest?.result : undefined,
  };
}
