import type { NotificationService } from './NotificationService';

export function createDeviceNotificationService(): NotificationService {
  return {};
}
