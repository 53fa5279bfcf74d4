import { useEffect, useState } from 'react';

/** On a phone each drawn thumbnail opens the whole document. The rest are blank, numbered pages. */
export const MAX_DRAWN = 7;

const REST_MS = 400;

/**
 * The pages whose thumbnails are drawn. They change only once scrolling rests, and a drawn one stays
 * until a page in view needs its place, because starting and ending a renderer is costly.
 */
export function useDrawnPages(inView: number[], current: number): number[] {
  const [drawn, setDrawn] = useState<number[]>([]);

  useEffect(() => {
    const nearestFirst = [...inView].sort(
      (a, b) => Math.abs(a - current) - Math.abs(b - current),
    );
    const timer = setTimeout(
      () =>
        setDrawn(before =>
          [...new Set([...nearestFirst, ...before])].slice(0, MAX_DRAWN),
        ),
      REST_MS,
    );
    return () => clearTimeout(timer);
  }, [inView, current]);

  return drawn;
}
