import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { importCsv } from './operations/importCsv';

// The other operations are not endpoints: they write no stored data, and the store would freeze
// every cell of a parsed file.
const csvApi = baseApi.injectEndpoints({
  endpoints: build => ({
    importCsv: build.mutation({
      queryFn: toQueryFn(importCsv),
      invalidatesTags: ['Categories', 'Items'],
    }),
  }),
});

export const { useImportCsvMutation } = csvApi;
