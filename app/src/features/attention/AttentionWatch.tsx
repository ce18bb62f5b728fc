import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../store/hooks';
import { useAttention } from './attention';

/** Stays mounted behind every office screen, so that a new row is heard wherever the dispatcher is. */
export function AttentionWatch(): ReactNode {
  const { playSound } = useServices();
  const rows = useAttention().data?.items;
  const known = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!rows) return;
    const added = rows.find(({ key }) => known.current?.has(key) === false);
    known.current = new Set(rows.map(({ key }) => key));
    if (!added) return;
    playSound();
    AccessibilityInfo.announceForAccessibility(`Needs attention. ${added.sentence}`);
  }, [rows, playSound]);
  return null;
}
