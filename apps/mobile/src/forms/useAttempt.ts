import { useRef, useState } from 'react';

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

interface Attempt {
  /** Runs one task at a time, so that a double tap saves once. */
  run(task: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last task failed. */
  problem: string | null;
  /** Forgets the problem, once the user sets about mending it. */
  clear(): void;
}

export function useAttempt(): Attempt {
  const isRunning = useRef(false);
  const [state, setState] = useState<Pick<Attempt, 'busy' | 'problem'>>({ busy: false, problem: null });

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, problem: null });
    const problem = await task().then(() => null, messageOf);
    isRunning.current = false;
    setState({ busy: false, problem });
  }

  return { ...state, run, clear: () => setState(({ busy }) => ({ busy, problem: null })) };
}
