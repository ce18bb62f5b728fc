import { autoUpdate, flip, offset, size, useFloating } from '@floating-ui/react-dom';
import { useCallback, useEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { PopoverProps } from './Popover';
import { CORNER, useTheme } from './theme';

const middleware = [
  offset(4),
  flip({ padding: 8 }),
  size({
    padding: 8,
    apply: ({ rects, availableHeight, elements }) => {
      elements.floating.style.width = `${Math.max(rects.reference.width, 220)}px`;
      elements.floating.style.maxHeight = `${Math.min(availableHeight, 360)}px`;
    },
  }),
];

/** Floats over the page beside its parent, so that nothing moves under a dispatcher's hands. */
export function Popover({ id, activeId, children }: PopoverProps): ReactNode {
  const { colors } = useTheme();
  const {
    refs: { setReference, setFloating },
    floatingStyles,
  } = useFloating({
    placement: 'bottom-start',
    strategy: 'fixed',
    middleware,
    whileElementsMounted: autoUpdate,
  });
  const anchor = useCallback(
    (marker: HTMLElement | null) => setReference(marker?.parentElement ?? null),
    [setReference],
  );

  useEffect(() => {
    if (activeId) document.getElementById(activeId)?.scrollIntoView({ block: 'nearest' });
  }, [activeId]);

  const list = (
    <div
      ref={setFloating}
      id={id}
      role="listbox"
      aria-label="Suggestions"
      tabIndex={-1}
      // The field keeps the focus while an option is clicked.
      onMouseDown={(event) => event.preventDefault()}
      style={{
        ...floatingStyles,
        zIndex: 10000,
        boxSizing: 'border-box',
        overflowY: 'auto',
        background: colors.paper,
        border: `1px solid ${colors.ink}`,
        borderRadius: CORNER,
      }}
    >
      {children}
    </div>
  );
  return (
    <span hidden ref={anchor}>
      {createPortal(list, document.body)}
    </span>
  );
}
