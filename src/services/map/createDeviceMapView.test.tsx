import Ionicons from '@expo/vector-icons/Ionicons';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native/core';

import { getTheme } from '../../config/designs';
import { createDeviceMapView } from './createDeviceMapView';
import type { MapViewProps } from './MapView';

const mockSetCamera = jest.fn();
const mockGetClusterExpansionZoom = jest.fn(async () => 11);

jest.mock('@rnmapbox/maps', () => {
  const react = jest.requireActual('react');
  const createComponent = (type: string, handle: object) =>
    function MapboxComponent({ ref, ...props }) {
      react.useImperativeHandle(ref, () => handle);
      return react.createElement(type, props);
    };
  return {
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    MapView: 'MapView',
    Images: 'Images',
    CircleLayer: 'CircleLayer',
    SymbolLayer: 'SymbolLayer',
    Camera: createComponent('Camera', { setCamera: (stop) => mockSetCamera(stop) }),
    ShapeSource: createComponent('ShapeSource', {
      getClusterExpansionZoom: (feature) => mockGetClusterExpansionZoom(feature),
    }),
  };
});

const theme = getTheme(1, 'light');
const DeviceMapView = createDeviceMapView('pk.test');
const PIN_FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [11.02, 47.21] },
  properties: { id: 'kuehtai', name: 'Kühtai', category: 'lift', isVisited: true },
};
const props: MapViewProps = {
  label: 'Map',
  language: 'de',
  pins: [
    {
      id: 'kuehtai',
      name: 'Kühtai',
      category: 'lift',
      isVisited: true,
      position: { lat: 47.21, lng: 11.02 },
    },
  ],
  camera: { center: { lat: 47.27, lng: 11.39 }, zoom: 9 },
  bottomInset: 90,
  onPressPins: jest.fn(),
  onPressMap: jest.fn(),
  onLoadError: jest.fn(),
};

const getProps = (type: string) => screen.UNSAFE_getByType(type).props;
const createMap = (overrides: Partial<MapViewProps> = {}) => (
  <ThemeProvider theme={theme}>
    <DeviceMapView {...props} {...overrides} />
  </ThemeProvider>
);
async function renderMap() {
  render(createMap());
  await act(async () => undefined);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Ionicons, 'getImageSource').mockImplementation(async (glyph) => ({
    uri: `file:///${glyph}.png`,
    width: 18,
    height: 18,
    scale: 3,
  }));
});

test('createDeviceMapView returns null without a token', () => {
  expect(createDeviceMapView('')).toBeNull();
});

test('the map mounts only after the token is set and telemetry is disabled', async () => {
  let resolveToken;
  jest
    .mocked(setAccessToken)
    .mockReturnValueOnce(new Promise((resolve) => (resolveToken = resolve)));
  await renderMap();
  expect(jest.mocked(setAccessToken).mock.calls).toEqual([['pk.test']]);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();

  await act(async () => resolveToken(null));
  expect(jest.mocked(setTelemetryEnabled).mock.calls).toEqual([[false]]);
  expect(getProps('MapView')).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/outdoors-v12',
    localizeLabels: { locale: 'de' },
    logoEnabled: true,
    logoPosition: { bottom: 90, left: 12 },
    attributionEnabled: true,
    attributionPosition: { bottom: 90, right: 12 },
  });
});

test('pins form a clustered source, longitude first, with a colour and an image per category', async () => {
  await renderMap();
  expect(getProps('ShapeSource')).toMatchObject({
    cluster: true,
    clusterRadius: 40,
    clusterMaxZoomLevel: 15,
  });
  expect(getProps('ShapeSource').shape).toEqual({
    type: 'FeatureCollection',
    features: [PIN_FEATURE],
  });
  const { circleColor } = screen.UNSAFE_getByProps({ id: 'pin-circle' }).props.style;
  for (const [category, color] of Object.entries(theme.categoryColors)) {
    expect(circleColor[circleColor.indexOf(category) + 1]).toBe(color);
    expect(getProps('Images').images).toHaveProperty(`gipfelplus-${category}.scale`, 3);
  }
  expect(Ionicons.getImageSource).toHaveBeenCalledWith('water', 18, theme.colors.surface);
});

test('the camera moves only when the camera prop changes', async () => {
  await renderMap();
  expect(getProps('Camera').defaultSettings).toEqual({
    centerCoordinate: [11.39, 47.27],
    zoomLevel: 9,
  });
  screen.rerender(createMap({ pins: [] }));
  screen.rerender(createMap({ camera: { center: { lat: 47, lng: 10 }, zoom: 12 } }));
  expect(mockSetCamera.mock.calls).toEqual([
    [
      {
        centerCoordinate: [10, 47],
        zoomLevel: 12,
        animationMode: 'easeTo',
        animationDuration: 500,
      },
    ],
  ]);
});

test('a press selects a pin once, expands a cluster or reports the map position', async () => {
  await renderMap();
  const cluster = { ...PIN_FEATURE, properties: { cluster: true, cluster_id: 7, point_count: 3 } };
  getProps('ShapeSource').onPress({ features: [PIN_FEATURE, PIN_FEATURE] });
  await act(async () => getProps('ShapeSource').onPress({ features: [cluster] }));
  getProps('MapView').onPress(PIN_FEATURE);

  expect(jest.mocked(props.onPressPins).mock.calls).toEqual([[['kuehtai']]]);
  expect(mockGetClusterExpansionZoom).toHaveBeenCalledWith(cluster);
  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [11.02, 47.21], zoomLevel: 11 }),
  );
  expect(props.onPressMap).toHaveBeenCalledWith({ lat: 47.21, lng: 11.02 });
});

test('a loading error is reported only until the style has loaded', async () => {
  await renderMap();
  getProps('MapView').onMapLoadingError();
  getProps('MapView').onDidFinishLoadingStyle();
  getProps('MapView').onMapLoadingError();
  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'after 20 s with isStyleLoaded %s, onLoadError has %i calls',
  async (isStyleLoaded, expectedCount) => {
    jest.useFakeTimers();
    await renderMap();
    if (isStyleLoaded) getProps('MapView').onDidFinishLoadingStyle();
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();
    expect(props.onLoadError).toHaveBeenCalledTimes(expectedCount);
  },
);
