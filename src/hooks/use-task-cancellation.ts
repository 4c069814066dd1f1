import { useEffect, useRef } from 'react';

import { waitForDelay } from '@/lib/utils/timeouts';

import { useServices } from './app-context';

/** Lets the busy state render before the task occupies the JavaScript thread. */
const RENDER_DELAY_MS = 20;

type TaskCancellation = {
  /** Cancels the previous task, and resolves to the new task's signal after RENDER_DELAY_MS. */
  startTask: () => Promise<AbortSignal>;
  cancelTask: () => void;
};

/** Manages the signal of one long task at a time. Unmounting cancels the task. */
export function useTaskCancellation(): TaskCancellation {
  const { clock } = useServices();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
  }

  async function startTask(): Promise<AbortSignal> {
    cancelTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    await waitForDelay(clock, RENDER_DELAY_MS);
    return controller.signal;
  }

  return { startTask, cancelTask };
}
