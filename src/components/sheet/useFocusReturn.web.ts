import { useEffect, useRef } from 'react';

/** Gives the keyboard focus back to the control that had it, once no sheet covers the page. */
export function useFocusReturn(covered: boolean): void {
  const opener = useRef<HTMLElement>(null);

  // Followed all along, since a busy button has lost the focus by the time its sheet opens.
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
    // A frame later that button is enabled again, or the answer has moved the focus itself.
    const frame = requestAnimationFrame(() => {
      if (document.activeElement === document.body) {
        opener.current?.focus({ preventScroll: true });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [covered]);
}
