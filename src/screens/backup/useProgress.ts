import { useEffect, useRef, useState } from 'react';
import { createSignal } from '../../utils/signal';

/** Runs one piece of long work at a time, and cancels it when the screen closes. */
export function useProgress<Stage extends string>() {
  const [stage, setStage] = useState<Stage | null>(null);
  // Progress is not React state, so that only the bar is drawn again as the work goes on.
  const [advanced] = useState(createSignal<number>);
  const running = useRef<AbortController | null>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  type Controls = {
    signal: AbortSignal;
    onProgress(fraction: number): void;
    enter(stage: Stage): void;
  };

  async function run<T>(
    first: Stage,
    work: (controls: Controls) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    running.current = controller;
    setStage(first);
    try {
      return await work({
        signal: controller.signal,
        onProgress: advanced.emit,
        enter: setStage,
      });
    } finally {
      setStage(null);
    }
  }

  return { stage, onAdvance: advanced.subscribe, run, cancel };
}
