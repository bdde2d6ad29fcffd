import { createFakeBillingService } from '../../dev/fakes/createFakeBillingService';
import { createFakeCalendarService } from '../../dev/fakes/createFakeCalendarService';
import { createFakeFilePicker } from '../../dev/fakes/createFakeFilePicker';
import { createFakeImageExporter } from '../../dev/fakes/createFakeImageExporter';
import { createFakeLocationService } from '../../dev/fakes/createFakeLocationService';
import { createFakeNotificationService } from '../../dev/fakes/createFakeNotificationService';
import { createFakePhotoPicker } from '../../dev/fakes/createFakePhotoPicker';
import { createFakePhotoStorage } from '../../dev/fakes/createFakePhotoStorage';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import type { Permission } from '../../dev/fakes/permissions';
import type { AppServices } from '../../src/services/AppServices';

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  const deniedPermissions = new Set<Permission>();
  return {
    storage: createFakeStorage(),
    photoStorage: createFakePhotoStorage(),
    photoPicker: createFakePhotoPicker(deniedPermissions),
    filePicker: createFakeFilePicker(),
    fileSharing: { shareFile: async ({ writeContent }) => writeContent(() => undefined) },
    imageExporter: createFakeImageExporter(deniedPermissions),
    calendar: createFakeCalendarService(deniedPermissions),
    notifications: createFakeNotificationService(deniedPermissions),
    location: createFakeLocationService(deniedPermissions),
    billing: createFakeBillingService(),
    crashReporter: { reportError: (error) => console.error(error) },
    connectFirebase: null,
    MapView: null,
    DatePicker: () => null,
    ...overrides,
  };
}
