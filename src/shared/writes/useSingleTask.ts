import { useRef, useState } from 'react';

/** Runs one task at a time and ignores a call while one is pending, so that a double tap writes once. */
export function useSingleTask() {
  // Two taps can arrive before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setPending] = useState(false);

  function runTask(task: () => Promise<void>) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPending(true);
    void task().finally(() => {
      isPendingRef.current = false;
      setPending(false);
    });
  }

  return { isPending, runTask };
}
