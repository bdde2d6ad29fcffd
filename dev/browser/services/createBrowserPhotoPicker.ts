import type { PhotoPicker } from '../../../src/services/photos/PhotoPicker';
import type { Permission } from '../../fakes/permissions';

export function createBrowserPhotoPicker(_deniedPermissions: ReadonlySet<Permission>): PhotoPicker {
  return {};
}
