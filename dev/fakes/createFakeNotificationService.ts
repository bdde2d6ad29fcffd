import type { NotificationService } from '../../src/services/notifications/NotificationService';
import type { Permission } from './permissions';

export function createFakeNotificationService(
  _deniedPermissions: ReadonlySet<Permission>,
): NotificationService {
  return {};
}
