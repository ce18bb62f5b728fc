import type { LatLng } from '@cab/core/geo/schema';
import type { Bounds } from '@cab/core/map/bounds';
import { frameAround, muchTheSame } from '@cab/core/map/frame';
import { useEffect, useEffectEvent, useRef } from 'react';
import { GLIDE_MS, type Camera } from './canvas-contract';

const STREET_NAMES_ZOOM = 13;

/** What a map should keep in view. */
export type Aim = {
  points: readonly LatLng[];
  /** What the user picked. A new one moves the map, even after they have moved it themselves. */
  subject?: string;
  /** When this changes the map aims again, unless the user has moved it. */
  revision?: string | number;
  /** Centres on the first point, above this many covered pixels. */
  followAbove?: number;
};

/** Gives the function to call when the user takes the map in hand. */
export function useAim(camera: Camera | null, { points, subject, revision, followAbove }: Aim): () => void {
  const held = useRef(false);
  const lastSubject = useRef(subject);
  const wasFollowing = useRef(false);
  const last = useRef<{ camera: Camera; frame: Bounds }>(undefined);

  const look = useEffectEvent((picked: boolean) => {
    const frame = frameAround(points);
    if (!frame || !camera) return;
    const opening = last.current?.camera !== camera;
    const anew = picked || opening;
    // In a large fleet somebody comes on duty every few seconds, and the map would never stand still.
    if (!anew && followAbove === undefined && muchTheSame(last.current!.frame, frame)) return;
    last.current = { camera, frame };
    const glideMs = opening ? 0 : GLIDE_MS;
    if (followAbove === undefined) camera.fit(frame, glideMs);
    else camera.centreOn(points[0]!, followAbove, anew ? STREET_NAMES_ZOOM : 0, glideMs);
  });

  useEffect(() => {
    const picked = subject !== lastSubject.current;
    // Letting go of a car leaves the map where it is.
    if (picked) held.current = subject === undefined && wasFollowing.current;
    lastSubject.current = subject;
    wasFollowing.current = followAbove !== undefined;
    if (!held.current) look(picked);
  }, [camera, subject, revision, followAbove]);

  return () => {
    held.current = true;
  };
}
