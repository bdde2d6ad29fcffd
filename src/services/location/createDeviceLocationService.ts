import type { LocationService } from './LocationService';

export function createDeviceLocationService(): LocationService {
  return {};
}
