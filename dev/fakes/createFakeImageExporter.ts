import type { ImageExporter } from '../../src/services/imageExport/ImageExporter';
import type { Permission } from './permissions';

export function createFakeImageExporter(deniedPermissions: ReadonlySet<Permission>): ImageExporter {
  return {
    getPixelRatio: () => 1,
    saveImage: async () => (deniedPermissions.has('photos') ? 'denied' : 'saved'),
    shareImage: async () => undefined,
  };
}
