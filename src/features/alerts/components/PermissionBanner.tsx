import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/primitives/Banner';
import { useNotificationPermission } from '../../../store/useNotificationPermission';

/** Dates can arrive by restore or import, so the permission may never have been requested. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('fields.alert.deniedTitle')}
      message={t('alerts.permissionMessage')}
      action={
        permission === 'undetermined'
          ? { label: t('alerts.allowNotifications'), onPress: requestPermission }
          : { label: t('fields.alert.openSettings'), onPress: openSettings }
      }
    />
  );
}
