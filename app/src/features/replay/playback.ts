import { stepAt, type Step } from '@cab/core/map/replay';
import { HOUR } from '@cab/core/time/calendar';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { InViewContext } from '../../store/read';

const FRAME_MS = 50;
const PACES = [10, 30, 120, 600];

type Playback = {
  start: number;
  end: number;
  at: number;
  seek: (at: number) => void;
  playing: boolean;
  playOrPause: () => void;
  /** How many times faster than life. */
  pace: number;
  nextPace: () => void;
};

/** Takes one step at least. Playing leaps over breaks. */
export function usePlayback(steps: readonly Step[]): Playback {
  const [start, end] = [steps[0]!.at, steps.at(-1)!.at];
  const [at, setAt] = useState(start);
  const [playing, setPlaying] = useState(false);
  const [pace, setPace] = useState(end - start > HOUR ? 120 : 30);
  const inView = use(InViewContext);

  const advance = useEffectEvent(() => {
    const next = stepAt(steps, at).resumesAt ?? at + FRAME_MS * pace;
    setAt(Math.min(next, end));
    if (next >= end) setPlaying(false);
  });
  useEffect(() => {
    if (!playing || !inView) return;
    const timer = setInterval(() => advance(), FRAME_MS);
    return () => clearInterval(timer);
  }, [playing, inView]);

  return {
    start,
    end,
    at,
    seek: (to) => {
      setPlaying(false);
      setAt(Math.min(to, end));
    },
    playing,
    playOrPause: () => {
      if (at >= end) setAt(start);
      setPlaying(!playing);
    },
    pace,
    nextPace: () => setPace(PACES.find((faster) => faster > pace) ?? PACES[0]!),
  };
}
