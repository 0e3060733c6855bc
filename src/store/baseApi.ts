import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ErrorDetails } from '../domain/errors';

/** Each feature adds its endpoints with `baseApi.injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  tagTypes: ['Categories', 'Items', 'Tabs', 'Statistics', 'Settings', 'Permission'],
  // The default defers every refetch while any request is pending, such as a long export.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
