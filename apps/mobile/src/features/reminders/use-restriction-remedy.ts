import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { NotificationRestriction } from '../../device/notification-service';

interface Remedy {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Returns a function that explains a restriction and links to the settings page that lifts it. */
export function useRestrictionRemedy(): (restriction: NotificationRestriction) => Remedy {
  const { t } = useTranslation(['reminders', 'common']);
  const { notifications, system } = useDevice();
  return (restriction) => ({
    title: t(`${restriction}.title`),
    message: t(`${restriction}.message`),
    action: {
      label: t('common:openSettings'),
      onPress: () =>
        void (restriction === 'denied' ? system.openAppSettings() : notifications.openExactAlarmSettings()),
    },
  });
}
