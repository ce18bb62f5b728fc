import { Layer, Map, Source, type LayerProps, type MapRef } from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import type { Map as MapLibre } from 'maplibre-gl';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import {
  FAILURES_IN_A_ROW,
  FIT_PADDING,
  GLIDE_MS,
  icons,
  ZOOM_RANGE,
  type CanvasProps,
} from './canvas-contract';
import './canvas.css';
import { CarSheet, type CarFinder } from './CarSheet';

const THUMB_PX = 26;
const POINTER_PX = 12;

async function addIcon(map: MapLibre, name: string): Promise<void> {
  if (!(name in icons)) return;
  const { data } = await map.loadImage(Asset.fromModule(icons[name as keyof typeof icons]).uri);
  if (!map.hasImage(name)) map.addImage(name, data, { sdf: true });
}

export function BrowserCanvas({
  label,
  mapStyle,
  initialBounds,
  overlays,
  cars,
  ink,
  onPress,
  onUserMove,
  onFail,
  ref,
}: CanvasProps): ReactNode {
  const [map, setMap] = useState<MapRef | null>(null);
  const [overCar, setOverCar] = useState(false);
  const carNear = useRef<CarFinder>(null);
  // Until a first tile arrives, one failure is enough. After that a lone gap is better than no map.
  const failuresLeft = useRef(1);

  const [attach] = useState(() => (attached: MapRef | null) => {
    const created = attached?.getMap();
    created?.setMissingStyleImageResolver((name) => addIcon(created, name));
    created?.touchZoomRotate.disableRotation();
    created?.keyboard.disableRotation();
    setMap(attached);
  });

  useImperativeHandle(
    ref,
    () => ({
      fit: (bounds, duration) => map?.fitBounds(bounds, { padding: FIT_PADDING, duration }),
      centreOn: (center, covered, leastZoom, duration) =>
        map?.easeTo({
          center,
          zoom: Math.max(map.getZoom(), leastZoom),
          offset: [0, -covered / 2],
          duration,
        }),
      zoomBy: (levels) => map?.zoomTo(map.getZoom() + levels, { duration: GLIDE_MS / 2 }),
      centre: () => Promise.resolve(map?.getCenter().wrap()),
    }),
    [map],
  );

  return (
    <Map
      ref={attach}
      {...ZOOM_RANGE}
      mapStyle={mapStyle}
      workerUrl="/maplibre-gl-worker.mjs"
      initialViewState={{ bounds: initialBounds, fitBoundsOptions: { padding: FIT_PADDING } }}
      style={{ position: 'absolute' }}
      locale={{ 'Map.Title': label }}
      attributionControl={false}
      // Fading labels draws the whole map many times over, which stalls a computer with no GPU.
      fadeDuration={0}
      dragRotate={false}
      touchPitch={false}
      cursor={onPress && overCar ? 'pointer' : undefined}
      onMouseMove={({ point }) => setOverCar(!!carNear.current?.(point, POINTER_PX))}
      onClick={({ lngLat, point }) => onPress?.(lngLat.wrap(), carNear.current?.(point, THUMB_PX) ?? null)}
      onMoveStart={(event) => event.originalEvent && onUserMove?.()}
      onSourceData={(event) => {
        if (event.tile && event.source.type === 'vector') failuresLeft.current = FAILURES_IN_A_ROW;
      }}
      onError={() => --failuresLeft.current === 0 && onFail()}
    >
      {overlays.map(({ id, data, layers }) => (
        <Source key={id} id={id} type="geojson" data={data}>
          {layers.map((layer) => (
            <Layer key={layer.id} {...(layer as LayerProps)} />
          ))}
        </Source>
      ))}
      {map && cars && (
        <CarSheet ref={carNear} map={map} cars={cars} overlays={overlays} colors={ink.colors} />
      )}
    </Map>
  );
}
