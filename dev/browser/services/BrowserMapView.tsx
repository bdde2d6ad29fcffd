import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTheme } from 'styled-components/native/core';

import { CAMERA_DURATION_MS } from '../../../src/services/map/mapLayers';
import type { MapViewProps } from '../../../src/services/map/MapView';
import { createBrowserMap, handleMapClick } from '../map/createBrowserMap';
import { createMapStyle } from '../map/createMapStyle';

function MapCanvas(props: MapViewProps) {
  const { label, pins, userPosition, camera, onLoadError } = props;
  const theme = useTheme();
  const iconColor = theme.colors.surface;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const style = useMemo(
    () => createMapStyle(theme, { pins, userPosition }),
    [theme, pins, userPosition],
  );

  const handleClick = useEffectEvent((event: MapMouseEvent) => void handleMapClick(event, props));
  const openMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createBrowserMap(
        { ...camera, container, style, locale: { 'Map.Title': label } },
        iconColor,
      );
    } catch {
      onLoadError();
      return undefined;
    }
  });

  useEffect(() => {
    const map = containerRef.current && openMap(containerRef.current);
    if (!map) return;
    void map.once('style.load', () => setLoadedMap(map));
    map.on('click', (event) => handleClick(event));
    return () => map.remove();
  }, []);
  useEffect(() => void loadedMap?.setStyle(style), [loadedMap, style]);
  useEffect(
    () => void loadedMap?.easeTo({ ...camera, duration: CAMERA_DURATION_MS }),
    [loadedMap, camera],
  );

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none' }}
    />
  );
}

/** The key replaces the map when the colour of its pin images changes. */
export function BrowserMapView(props: MapViewProps) {
  return <MapCanvas key={useTheme().colors.surface} {...props} />;
}
