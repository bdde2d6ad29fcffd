import type { ImageExporter } from './ImageExporter';

export function createDeviceImageExporter(): ImageExporter {
  return {};
}
