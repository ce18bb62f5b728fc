import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  LogManager,
  Map,
  type CameraRef,
  type LayerProps,
  type MapProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  FAILURES_IN_A_ROW,
  FIT_PADDING,
  GLIDE_MS,
  icons,
  ZOOM_RANGE,
  type CanvasProps,
} from './canvas-contract';
import { carsOverlay } from './cars-overlay';

const images = Object.fromEntries(
  Object.entries(icons).map(([name, source]) => [name, { source, sdf: true }]),
);
const glide = { duration: GLIDE_MS, easing: 'ease' } as const;

// A failed tile raises no event, only a line in the one log that all maps share.
const onTileFailure = new Set<() => void>();
LogManager.onLog(({ message }) => {
  const failed = message.includes('Failed to load tile');
  if (failed) for (const listener of onTileFailure) listener();
  return failed;
});

export function Canvas({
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
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [initialViewState] = useState({ bounds: initialBounds, padding: FIT_PADDING });
  const [loaded, setLoaded] = useState(false);
  const failuresLeft = useRef(FAILURES_IN_A_ROW);
  const fleet = useMemo(() => cars && carsOverlay(cars, ink), [cars, ink]);

  useEffect(() => {
    const count = (): void => void (--failuresLeft.current === 0 && onFail());
    onTileFailure.add(count);
    return () => void onTileFailure.delete(count);
  }, [onFail]);

  // Until it has its style, the native map drops a move and throws at a question.
  useImperativeHandle(
    loaded ? ref : null,
    () => ({
      fit: (bounds, duration) =>
        camera.current?.fitBounds(bounds, { ...glide, duration, padding: FIT_PADDING }),
      centreOn: ({ lat, lng }, covered, leastZoom, duration) =>
        void map.current?.getZoom().then((zoom) =>
          camera.current?.easeTo({
            ...glide,
            duration,
            center: [lng, lat],
            zoom: Math.max(zoom, leastZoom),
            padding: { top: 0, right: 0, bottom: covered, left: 0 },
          }),
        ),
      zoomBy: (levels) =>
        void map.current?.getZoom().then((zoom) => camera.current?.zoomTo(zoom + levels, glide)),
      centre: async () => map.current?.getCenter().then(([lng, lat]) => ({ lat, lng })),
    }),
    [],
  );

  return (
    <Map
      ref={map}
      accessibilityLabel={label}
      // The two libraries pin different releases of the style's types.
      mapStyle={mapStyle as MapProps['mapStyle']}
      // A surface view would show through dialogs and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFinishLoadingMap={() => setLoaded(true)}
      onDidFailLoadingMap={onFail}
      onRegionWillChange={({ nativeEvent }) => {
        failuresLeft.current = FAILURES_IN_A_ROW;
        if (nativeEvent.userInteraction) onUserMove?.();
      }}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lat: lngLat[1], lng: lngLat[0] }, null)}
    >
      <Camera ref={camera} initialViewState={initialViewState} {...ZOOM_RANGE} />
      <Images images={images} />
      {overlays.concat(fleet ?? []).map(({ id, data, layers }) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          onPress={
            id === fleet?.id
              ? (event) => {
                  const { lngLat, features } = event.nativeEvent;
                  event.stopPropagation();
                  onPress?.(
                    { lat: lngLat[1], lng: lngLat[0] },
                    (features[0]?.properties?.id as string | undefined) ?? null,
                  );
                }
              : undefined
          }
        >
          {layers.map((layer) => (
            <Layer key={layer.id} {...(layer as LayerProps)} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}
