import { useEffect } from 'react';

import { useDeviceState } from '../deviceState';
import {
  deliverDueNotifications,
  dismissNotifications,
  pressNotification,
} from '../services/notifications';
import { AppIcon } from './AppIcon';
import { useCurrentTime } from './useCurrentTime';

/** Shows the latest displayed notification, and the count of those under it. */
export function NotificationBanners() {
  const { displayedNotifications } = useDeviceState();
  const currentTime = useCurrentTime();
  useEffect(() => deliverDueNotifications(), [currentTime]);

  const notification = displayedNotifications.at(-1);
  if (!notification) {
    return null;
  }
  const otherCount = displayedNotifications.length - 1;
  return (
    <div key={notification.id} className="banner">
      <button
        className="banner-content"
        data-testid="notification-banner"
        onClick={() => pressNotification(notification)}
      >
        <AppIcon size={38} />
        <span>
          <strong>{notification.title}</strong>
          {notification.body}
          {otherCount > 0 && <small>{otherCount} more</small>}
        </span>
      </button>
      <button
        className="banner-dismiss"
        aria-label="Dismiss notifications"
        onClick={() => dismissNotifications(displayedNotifications.map(({ id }) => id))}
      >
        ×
      </button>
    </div>
  );
}
