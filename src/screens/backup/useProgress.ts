import { useEffect, useRef, useState } from 'react';

const REDRAW_MS = 100;

/** Follows one piece of long work at a time, and cancels it when the screen closes. */
export function useProgress<Stage extends string>() {
  const [progress, setProgress] = useState<{
    stage: Stage;
    fraction: number;
  } | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  type Controls = {
    signal: AbortSignal;
    onProgress(fraction: number): void;
    enter(stage: Stage, fraction: number): void;
  };

  async function follow<T>(
    stage: Stage,
    work: (controls: Controls) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    running.current = controller;
    let drawnAt = Date.now();
    setProgress({ stage, fraction: 0 });
    try {
      return await work({
        signal: controller.signal,
        enter: (next, fraction) => setProgress({ stage: next, fraction }),
        onProgress(fraction) {
          if (Math.abs(Date.now() - drawnAt) >= REDRAW_MS) {
            drawnAt = Date.now();
            setProgress({ stage, fraction });
          }
        },
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, follow, cancel };
}
