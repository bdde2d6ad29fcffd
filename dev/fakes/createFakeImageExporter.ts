import type { ImageExporter } from '../../src/services/imageExport/ImageExporter';
import type { Permission } from './permissions';

export function createFakeImageExporter(
  _deniedPermissions: ReadonlySet<Permission>,
): ImageExporter {
  return {};
}
