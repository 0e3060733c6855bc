import { useServices } from '../services/ServicesContext';
import { baseApi } from './baseApi';
import { toQueryFn } from './toQueryFn';

const permissionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query({
      queryFn: toQueryFn(({ services }) => services.notifications.getPermission()),
      providesTags: ['Permission'],
    }),
    requestNotificationPermission: build.mutation({
      queryFn: toQueryFn(({ services }) => services.notifications.requestPermission()),
      invalidatesTags: ['Permission'],
    }),
  }),
});

/** `permission` is undefined until it has loaded, and is read again on every foreground. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: permission } = permissionApi.useGetNotificationPermissionQuery();
  const [sendRequest, { isLoading: isRequesting }] =
    permissionApi.useRequestNotificationPermissionMutation();

  /** Prompts if the system still allows it. Never rejects. */
  async function requestPermission(): Promise<void> {
    if (permission !== 'granted') await sendRequest();
  }

  return {
    permission,
    // Android reports `denied` while its first prompt is still open.
    isDenied: permission === 'denied' && !isRequesting,
    requestPermission,
    openSettings: () => notifications.openSettings(),
  };
}
