import { api, type Receipt } from '@/services/api';
import type { ApiError } from '@/services/api/errors';
import { TAG_DEPENDENCIES } from '@/services/api/tags';

export const receiptApi = api.injectEndpoints({
  endpoints: build => ({
    /** `getReceipt` for each payment ID. It fails if any of them does. */
    listReceipts: build.query<Receipt[], string[]>({
      async queryFn(paymentIds, { dispatch }) {
        const options = { subscribe: false, forceRefetch: true };
        const requests = paymentIds.map(paymentId =>
          dispatch(api.endpoints.getReceipt.initiate({ paymentId }, options)).unwrap(),
        );
        try {
          return { data: await Promise.all(requests) };
        } catch (error) {
          return { error: error as ApiError };
        }
      },
      providesTags: TAG_DEPENDENCIES.payments,
    }),
  }),
});
