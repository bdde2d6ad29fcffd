import type { PlannedNotification } from '../../src/domain/notifications/planNotifications';
import type { NotificationService } from '../../src/services/notifications/NotificationService';
import type { Permission } from './permissions';

interface FakeNotificationService extends NotificationService {
  scheduledById: Map<string, PlannedNotification & { fingerprint: string }>;
  /** Before the app has subscribed, this simulates a tap that starts the app. */
  tapReminder(tripId: string): void;
}

export function createFakeNotificationService(
  deniedPermissions: ReadonlySet<Permission>,
): FakeNotificationService {
  const scheduledById: FakeNotificationService['scheduledById'] = new Map();
  const hasPermission = async () => !deniedPermissions.has('notifications');
  const pendingTripIds: string[] = [];
  let listener: ((tripId: string) => void) | undefined;
  return {
    scheduledById,
    hasPermission,
    requestPermission: hasPermission,
    setChannels: async () => undefined,
    openSystemSettings: async () => undefined,
    listScheduled: async () =>
      new Map(Array.from(scheduledById, ([id, { fingerprint }]) => [id, fingerprint])),
    async scheduleNotification(notification, fingerprint) {
      scheduledById.set(notification.id, { ...notification, fingerprint });
    },
    async cancelNotification(id) {
      scheduledById.delete(id);
    },
    subscribeToNotifications(onOpenTrip) {
      listener = onOpenTrip;
      for (const tripId of pendingTripIds.splice(0)) onOpenTrip(tripId);
      return () => {
        listener = undefined;
      };
    },
    tapReminder(tripId) {
      if (listener) listener(tripId);
      else pendingTripIds.push(tripId);
    },
  };
}
