import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../../domain/destinations';
import { useOpenUrl } from '../useOpenUrl';

/** Returns a function that hands `coordinates` to the device's map app. */
export function useOpenRoute(): (coordinates: Coordinates) => void {
  const openUrl = useOpenUrl();
  return ({ lat, lng }) => {
    const target = `${lat.toFixed(5)},${lng.toFixed(5)}`;
    const googleMapsUrl = `https://www.google.com/maps/dir/?api=1&destination=${target}`;
    if (Platform.OS === 'android') {
      // `geo:` opens the user's preferred map app. Since Android 11, `canOpenURL` cannot detect one.
      Linking.openURL(`geo:${target}?q=${target}`).catch(() => openUrl(googleMapsUrl));
    } else {
      openUrl(Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${target}` : googleMapsUrl);
    }
  };
}
