export type ImageExporter = object;
