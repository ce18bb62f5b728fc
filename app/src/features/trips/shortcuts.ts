import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { InViewContext } from '../../store/read';

/** By `KeyboardEvent.key`, with letters in lower case. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/**
 * Keys for the screen in view. They rest while a dialog is open or a form is in use, where F2 still works and
 * Escape leaves the field.
 */
export function useShortcuts(shortcuts: Shortcuts): void {
  const inView = use(InViewContext);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, ctrlKey, metaKey, altKey } = event;
    const target = event.target as HTMLElement;
    if (!key || ctrlKey || metaKey || altKey || document.querySelector('[aria-modal=true]')) return;
    if (key !== 'F2' && target.closest('input, textarea, form, canvas')) {
      if (key === 'Escape' && target.ariaExpanded !== 'true') target.blur();
      return;
    }
    const run = shortcuts[key.length === 1 ? key.toLowerCase() : key];
    if (!run) return;
    event.preventDefault();
    run();
  });
  useEffect(() => {
    if (!inView || Platform.OS !== 'web') return;
    // Captured, because a TextInput stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [inView]);
}

/** The arrows, and J and K, select the next or the last item of a list. */
export function steppingKeys<T extends { id: string }>(
  items: readonly T[] = [],
  selectedId: string | undefined,
  select: (item: T) => void,
): Shortcuts {
  const step = (by: number) => (): void => {
    const item = items[Math.max(0, items.findIndex(({ id }) => id === selectedId) + by)];
    if (item) select(item);
  };
  return { ArrowDown: step(1), j: step(1), ArrowUp: step(-1), k: step(-1) };
}
