import type { PhotoPicker } from '../../src/services/photos/PhotoPicker';
import type { Permission } from './permissions';

export function createFakePhotoPicker(_deniedPermissions: ReadonlySet<Permission>): PhotoPicker {
  return {};
}
