import type { IsoDate } from '../../domain/isoDate';
import { getFirstReminderDate } from '../../domain/notifications/planNotifications';
import { useNotificationAccess } from '../../hooks/notifications/useNotificationAccess';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useClockValue } from '../../hooks/useClockValue';
import { useTranslation } from '../../hooks/useTranslation';
import { SwitchRow } from '../ui/ListRow';

interface ReminderRowProps {
  date: IsoDate;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The switch is on only if this device would deliver the reminder. */
export function ReminderRow({ date, value, onChange }: ReminderRowProps) {
  const { t } = useTranslation();
  const { isLocked, isActive, enableNotifications } = useNotificationAccess();
  const isTooLate = useClockValue((nowMs) => date < getFirstReminderDate(nowMs));
  const toggleReminder = useAsyncHandler(async (isEnabled: boolean) => {
    if (!isEnabled || (await enableNotifications({ isForReminder: true })))
      await onChange(isEnabled);
  });
  return (
    <SwitchRow
      title={t('trips.reminder')}
      subtitle={t(isTooLate ? 'trips.reminderTooLate' : 'trips.reminderTime')}
      icon="notifications-outline"
      isLocked={isLocked}
      value={value && isActive}
      onChange={toggleReminder}
      testID="trip-reminder"
    />
  );
}
