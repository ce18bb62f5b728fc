import { useEffect, useRef, type FocusEvent } from 'react';
import { webProps } from '../ui/web-props';

/** Props for a screen, so that a browser's keyboard goes on from the button that opened another screen over it. */
export function useFocusReturn(inView: boolean): object {
  const opener = useRef<HTMLElement>(null);
  useEffect(() => {
    if (inView && opener.current && document.activeElement === document.body)
      opener.current.focus({ preventScroll: true });
  }, [inView]);
  const onFocus = ({ target }: FocusEvent<HTMLElement>): void => {
    // Focus in a field would swallow the Board's single keys.
    opener.current = target.tagName === 'BUTTON' ? target : null;
  };
  return webProps({ onFocus });
}
