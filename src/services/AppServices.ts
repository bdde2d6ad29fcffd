import type { ComponentType } from 'react';

import type { CrashReporter } from '../monitoring/CrashReporter';
import type { BillingService } from './billing/BillingService';
import type { CalendarService } from './calendar/CalendarService';
import type { DatePickerProps } from './datePicker/DatePicker';
import type { FilePicker } from './files/FilePicker';
import type { FileSharing } from './files/FileSharing';
import type { ConnectFirebase } from './firebase/FirebaseConnection';
import type { ImageExporter } from './imageExport/ImageExporter';
import type { LocationService } from './location/LocationService';
import type { MapViewProps } from './map/MapView';
import type { NotificationService } from './notifications/NotificationService';
import type { PhotoPicker } from './photos/PhotoPicker';
import type { PhotoStorage } from './photos/PhotoStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything that differs between a phone, a browser and a test. The entry point supplies it. */
export interface AppServices {
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  imageExporter: ImageExporter;
  calendar: CalendarService;
  notifications: NotificationService;
  location: LocationService;
  billing: BillingService;
  crashReporter: CrashReporter;
  /** Null in a build without Firebase configuration. */
  connectFirebase: ConnectFirebase | null;
  /** Null in a build without a Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
