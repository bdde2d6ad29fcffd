import { Camera, CircleLayer, Images, MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, Position } from 'geojson';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { spacing } from '../../config/tokens';
import {
  convertToCoordinates,
  convertToPosition,
  createPointCollection,
  findCluster,
  listPinIds,
} from './mapFeatures';
import {
  CAMERA_DURATION_MS,
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  createPinLayers,
  createUserPositionLayers,
  type MapLayer,
} from './mapLayers';
import type { MapViewProps } from './MapView';
import { useMapboxImages } from './useMapboxImages';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
/** On Android, @rnmapbox/maps 10.3 never calls `onMapLoadingError`. */
const STYLE_LOAD_TIMEOUT_MS = 20_000;

function renderLayer(layer: MapLayer) {
  const { id, filter } = layer;
  return layer.type === 'circle' ? (
    <CircleLayer key={id} id={id} filter={filter} style={layer.style} />
  ) : (
    <SymbolLayer key={id} id={id} filter={filter} style={layer.style} />
  );
}

function moveCamera(camera: Camera | null, centerCoordinate: Position, zoomLevel: number) {
  camera?.setCamera({
    centerCoordinate,
    zoomLevel,
    animationMode: 'easeTo',
    animationDuration: CAMERA_DURATION_MS,
  });
}

export function MapboxMapView({
  accessToken,
  label,
  language,
  pins,
  camera,
  userPosition,
  bottomInset,
  onPressPins,
  onPressMap,
  onLoadError,
}: MapViewProps & { accessToken: string }) {
  const theme = useTheme();
  const images = useMapboxImages(accessToken, theme.colors.surface, onLoadError);
  const cameraRef = useRef<Camera>(null);
  const sourceRef = useRef<ShapeSource>(null);
  const isStyleLoadedRef = useRef(false);
  const pinCollection = useMemo(() => createPointCollection(pins), [pins]);

  useEffect(
    () => moveCamera(cameraRef.current, convertToPosition(camera.center), camera.zoom),
    [camera],
  );

  const handleLoadError = () => !isStyleLoadedRef.current && onLoadError();
  const handleTimeout = useEffectEvent(handleLoadError);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), STYLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleSourcePress({ features }: { features: Feature[] }) {
    const cluster = findCluster(features);
    if (!cluster) return onPressPins?.(listPinIds(features));
    sourceRef.current?.getClusterExpansionZoom(cluster).then(
      (zoom) => moveCamera(cameraRef.current, cluster.geometry.coordinates, zoom),
      // The cluster no longer exists when the pins changed after the press.
      () => undefined,
    );
  }

  if (!images) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      styleURL={STYLE_URLS[theme.mode]}
      localizeLabels={{ locale: language }}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: bottomInset, left: spacing.sm }}
      attributionEnabled
      attributionPosition={{ bottom: bottomInset, right: spacing.sm }}
      onPress={({ geometry }) => onPressMap?.(convertToCoordinates(geometry.coordinates))}
      onDidFinishLoadingStyle={() => {
        isStyleLoadedRef.current = true;
      }}
      // A single missing tile raises this event too, and leaves the map usable.
      onMapLoadingError={handleLoadError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: convertToPosition(camera.center),
          zoomLevel: camera.zoom,
        }}
      />
      <Images images={images} />
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={pinCollection}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
        onPress={onPressPins && handleSourcePress}
      >
        {createPinLayers(theme, TEXT_FONT).map(renderLayer)}
      </ShapeSource>
      {userPosition && (
        <ShapeSource id="user-position" shape={createPointCollection([{ position: userPosition }])}>
          {createUserPositionLayers(theme).map(renderLayer)}
        </ShapeSource>
      )}
    </MapView>
  );
}
