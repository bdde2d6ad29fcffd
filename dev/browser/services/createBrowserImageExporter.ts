import type { ImageExporter } from '../../../src/services/imageExport/ImageExporter';
import type { Permission } from '../../fakes/permissions';

export function createBrowserImageExporter(
  _deniedPermissions: ReadonlySet<Permission>,
): ImageExporter {
  return {};
}
