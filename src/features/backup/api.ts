import { countStoredRecords } from '../../db/backup/restoreRepository';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';
import { applyBackup } from './operations/applyBackup';
import { exportBackup } from './operations/exportBackup';

// The steps before applyBackup are not endpoints: they write no stored data, and their results hold
// the backup's key, which must not enter the store.
const backupApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countStoredRecords: build.query({
      queryFn: toQueryFn(({ database }) => countStoredRecords(database)),
      providesTags: ['Categories', 'Items', 'Tabs', 'Statistics'],
    }),
    exportBackup: build.mutation({ queryFn: toQueryFn(exportBackup) }),
    applyBackup: build.mutation({
      queryFn: toQueryFn(applyBackup),
      invalidatesTags: ['Categories', 'Items', 'Tabs', 'Statistics', 'Settings'],
    }),
  }),
});

export const { useApplyBackupMutation, useCountStoredRecordsQuery, useExportBackupMutation } =
  backupApi;
