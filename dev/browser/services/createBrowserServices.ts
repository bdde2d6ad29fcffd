import { createElement } from 'react';

import type { AppServices } from '../../../src/services/AppServices';
import { createFakeCalendarService } from '../../fakes/createFakeCalendarService';
import { createFakeNotificationService } from '../../fakes/createFakeNotificationService';
import type { Permission } from '../../fakes/permissions';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMapView } from './BrowserMapView';
import { createBrowserBillingService } from './createBrowserBillingService';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserFileSharing } from './createBrowserFileSharing';
import { createBrowserFirebase } from './createBrowserFirebase';
import { createBrowserImageExporter } from './createBrowserImageExporter';
import { createBrowserLocationService } from './createBrowserLocationService';
import { createBrowserPhotoPicker } from './createBrowserPhotoPicker';
import { createBrowserPhotoStorage } from './createBrowserPhotoStorage';
import { createBrowserStorage } from './createBrowserStorage';

/** Session storage keeps the query parameter in effect across reloads. */
function loadDeniedPermissions(): ReadonlySet<Permission> {
  const name = 'deniedPermissions';
  const value =
    new URLSearchParams(location.search).get(name) ?? sessionStorage.getItem(name) ?? '';
  sessionStorage.setItem(name, value);
  return new Set(value.split(',') as Permission[]);
}

export function createBrowserServices(): AppServices {
  const deniedPermissions = loadDeniedPermissions();
  return {
    storage: createBrowserStorage(),
    photoStorage: createBrowserPhotoStorage(),
    photoPicker: createBrowserPhotoPicker(deniedPermissions),
    filePicker: createBrowserFilePicker(),
    fileSharing: createBrowserFileSharing(),
    imageExporter: createBrowserImageExporter(deniedPermissions),
    calendar: createFakeCalendarService(deniedPermissions),
    notifications: createFakeNotificationService(deniedPermissions),
    location: createBrowserLocationService(deniedPermissions),
    billing: createBrowserBillingService(),
    crashReporter: { reportError: (error) => console.error(error) },
    connectFirebase: createBrowserFirebase(),
    // The indirection defers evaluating maplibre-gl until a map is rendered.
    MapView: (props) => createElement(BrowserMapView, props),
    DatePicker: BrowserDatePicker,
  };
}
