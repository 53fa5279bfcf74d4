import { useEffect, useRef } from 'react';

/** Gives the keyboard focus back to the control that had it, once no sheet covers the page. */
export function useFocusReturn(covered: boolean): void {
  const opener = useRef<HTMLElement>(null);

  // The focus is tracked all the time, since a busy button has lost it by the time its sheet opens.
  useEffect(() => {
    const note = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement && !target.closest('[role="dialog"]')) {
        opener.current = target;
      }
    };
    document.addEventListener('focusin', note);
    return () => document.removeEventListener('focusin', note);
  }, []);

  useEffect(() => {
    if (covered) {
      return undefined;
    }
    // After a frame, the button that opened the sheet is enabled again, or the focus has moved on.
    const frame = requestAnimationFrame(() => {
      if (document.activeElement === document.body) {
        opener.current?.focus({ preventScroll: true });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [covered]);
}
