import { createApi } from '@reduxjs/toolkit/query/react';

import { type StoreAccess, sendAuthorizedRequest } from './authorizedRequest';
import type { ApiRequest } from './http';
import { TAGS } from './tags';

export const baseApi = createApi({
  baseQuery: (request: ApiRequest, store) => sendAuthorizedRequest(store as StoreAccess, request),
  tagTypes: TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 15,
  endpoints: () => ({}),
});
