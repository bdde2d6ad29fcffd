import type {
  NotificationChannel,
  PlannedNotification,
} from '../../domain/notifications/planNotifications';

export interface NotificationService {
  /** Creates or renames the Android channels. Android prompts for permission only once one exists. */
  setChannels(channelNames: Record<NotificationChannel, string>): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Maps the id of each pending notification to the `fingerprint` it was scheduled with. */
  listScheduled(): Promise<Map<string, unknown>>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: PlannedNotification, fingerprint: string): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /**
   * Displays notifications that arrive in the foreground, and calls `onOpenTrip` for each tapped
   * reminder, including the one that started the app. Returns the unsubscribe function.
   */
  subscribeToNotifications(onOpenTrip: (tripId: string) => void): () => void;
}
