import { createDeviceCrashReporter } from '../monitoring/createDeviceCrashReporter';
import type { AppServices } from './AppServices';
import { createDeviceBillingService } from './billing/createDeviceBillingService';
import { createDeviceCalendarService } from './calendar/createDeviceCalendarService';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { createDeviceFilePicker } from './files/createDeviceFilePicker';
import { createDeviceFileSharing } from './files/createDeviceFileSharing';
import { createDeviceFirebase } from './firebase/createDeviceFirebase';
import { createDeviceImageExporter } from './imageExport/createDeviceImageExporter';
import { createDeviceLocationService } from './location/createDeviceLocationService';
import { createDeviceMapView } from './map/createDeviceMapView';
import { createDeviceNotificationService } from './notifications/createDeviceNotificationService';
import { createDevicePhotoPicker } from './photos/createDevicePhotoPicker';
import { createDevicePhotoStorage } from './photos/createDevicePhotoStorage';
import { createDeviceStorage } from './storage/createDeviceStorage';

export function createDeviceServices(): AppServices {
  // Created first, so that it observes errors during the rest of start-up.
  const crashReporter = createDeviceCrashReporter();
  const connectFirebase = createDeviceFirebase();
  return {
    storage: createDeviceStorage(),
    photoStorage: createDevicePhotoStorage(),
    photoPicker: createDevicePhotoPicker(),
    filePicker: createDeviceFilePicker(),
    fileSharing: createDeviceFileSharing(),
    imageExporter: createDeviceImageExporter(),
    calendar: createDeviceCalendarService(),
    notifications: createDeviceNotificationService(),
    location: createDeviceLocationService(),
    billing: createDeviceBillingService(connectFirebase),
    crashReporter,
    connectFirebase,
    MapView: createDeviceMapView(),
    DatePicker: DeviceDatePicker,
  };
}
