import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { PopoverProps } from './Popover';
import { CORNER, useTheme } from './theme';

const GAP = 4;
const TALLEST = 360;
const NARROWEST = 220;

/** Under the field, or above it where there is too little room below. */
function place(list: HTMLElement, field: DOMRect): void {
  const below = innerHeight - field.bottom;
  const upward = below < Math.min(list.scrollHeight, TALLEST) + 2 * GAP && field.top > below;
  const width = Math.max(field.width, NARROWEST);
  Object.assign(list.style, {
    width: `${width}px`,
    left: `${Math.min(field.left, innerWidth - width - GAP)}px`,
    top: upward ? '' : `${field.bottom + GAP}px`,
    bottom: upward ? `${innerHeight - field.top + GAP}px` : '',
    maxHeight: `${Math.min(TALLEST, (upward ? field.top : below) - 2 * GAP)}px`,
  });
}

/** Floats over the page beside its parent, so that nothing moves under a dispatcher's hands. */
export function Popover({ id, activeId, children }: PopoverProps): ReactNode {
  const { colors } = useTheme();
  const marker = useRef<HTMLElement>(null);
  const list = useRef<HTMLDivElement>(null);

  // A field moves with scrolling, resizing and the messages above it, and no one event tells of all three.
  useLayoutEffect(() => {
    let frame = 0;
    const follow = (): void => {
      const field = marker.current?.parentElement;
      if (field && list.current) place(list.current, field.getBoundingClientRect());
      frame = requestAnimationFrame(follow);
    };
    follow();
    return () => cancelAnimationFrame(frame);
  }, []);

  useEffect(() => {
    if (activeId) document.getElementById(activeId)?.scrollIntoView({ block: 'nearest' });
  }, [activeId]);

  return (
    <span hidden ref={marker}>
      {createPortal(
        <div
          ref={list}
          id={id}
          role="listbox"
          aria-label="Suggestions"
          tabIndex={-1}
          // The field keeps the focus while an option is clicked.
          onMouseDown={(event) => event.preventDefault()}
          style={{
            position: 'fixed',
            zIndex: 10000,
            boxSizing: 'border-box',
            overflowY: 'auto',
            background: colors.paper,
            border: `1px solid ${colors.ink}`,
            borderRadius: CORNER,
          }}
        >
          {children}
        </div>,
        document.body,
      )}
    </span>
  );
}
