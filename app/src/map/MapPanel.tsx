import type { LatLng } from '@cab/core/geo/schema';
import { frameAround } from '@cab/core/map/frame';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useOffline } from '../store/hooks';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { useAim, type Aim } from './aim';
import { Canvas } from './Canvas';
import { GLIDE_MS, type Camera, type CanvasProps } from './canvas-contract';
import type { Streets } from './streets';

type Props = Pick<CanvasProps, 'label' | 'overlays' | 'cars' | 'onPress'> & {
  streets: Streets;
  aim: Aim;
  /** What "Show all" frames, and what needs streets under it. */
  everything: readonly LatLng[];
  /** Stands in for a map that failed or has no streets. */
  instead?: ReactNode;
  children?: (camera: Camera) => ReactNode;
};

/** A map with its buttons and credit, or the reason why there is none. */
export function MapPanel({ streets, aim, everything, instead, children, ...canvas }: Props): ReactNode {
  const styles = useStyles();
  const offline = useOffline();
  const [camera, setCamera] = useState<Camera | null>(null);
  const [failure, setFailure] = useState<{ offline: boolean }>();
  const [bare, setBare] = useState(!instead);
  const hold = useAim(camera, aim);
  const covered = streets.covers(everything);

  // A map that failed tries again by itself when the connection comes back.
  if (failure && failure.offline !== offline) setFailure(offline ? { offline } : undefined);

  const retry = (): void => {
    setFailure(undefined);
    streets.retry();
  };
  const zoomBy = (levels: number): void => {
    if (aim.followAbove === undefined) hold();
    camera?.zoomBy(levels);
  };
  const showAll = (): void => {
    hold();
    camera?.fit(frameAround(everything) ?? streets.home, GLIDE_MS);
  };
  const withoutMap = (title: string, action: string, onPress: () => void): ReactNode => (
    <View style={styles.panel}>
      <Banner
        flush
        title={title}
        action={<Button label={action} kind="outline" size="small" onPress={onPress} />}
      />
      {instead}
    </View>
  );

  if (failure || streets.unreachable) return withoutMap('The map didn’t load', 'Try again', retry);
  if (!covered && !bare)
    return withoutMap('No map covers this area', 'Show without streets', () => setBare(true));
  if (!streets.mapStyle) return <View style={styles.panel} />;

  return (
    <View style={styles.panel}>
      <Canvas
        {...canvas}
        ref={setCamera}
        mapStyle={streets.mapStyle}
        ink={streets.ink}
        initialBounds={frameAround(aim.points) ?? streets.home}
        onUserMove={hold}
        onFail={() => setFailure({ offline })}
      />
      {!covered && (
        <Text variant="small" tone="faint" style={[styles.tag, styles.uncovered]}>
          No map covers this area
        </Text>
      )}
      <Stack gap={4} style={styles.buttons}>
        <IconButton kind="outline" icon={Plus} label="Zoom in" onPress={() => zoomBy(1)} />
        <IconButton kind="outline" icon={Minus} label="Zoom out" onPress={() => zoomBy(-1)} />
        <IconButton kind="outline" icon={Maximize} label="Show all" onPress={showAll} />
      </Stack>
      {camera && children?.(camera)}
      <Row wrap gap={4} style={[styles.tag, styles.credits]}>
        {streets.credits.map(({ label, url }) => (
          <Text
            key={url}
            role="link"
            tone="faint"
            size={11}
            maxFontSizeMultiplier={1.2}
            onPress={() => void Linking.openURL(url)}
          >
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  buttons: { position: 'absolute', top: 8, right: 8 },
  tag: { position: 'absolute', paddingHorizontal: 6, paddingVertical: 2, backgroundColor: colors.paper },
  uncovered: { top: 0, left: 0 },
  credits: { right: 0, bottom: 0 },
}));
