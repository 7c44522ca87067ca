import { useRef, useState } from "react";

interface AsyncTask {
  isBusy: boolean;
  /** Ignored while an earlier task runs: pickers and share sheets reject a concurrent call. */
  runTask: (task: () => Promise<void>, onError: (error: unknown) => void) => void;
}

export function useAsyncTask(): AsyncTask {
  const [isBusy, setIsBusy] = useState(false);
  // State lags one render behind, so it cannot stop a double tap.
  const isRunningRef = useRef(false);

  function runTask(task: () => Promise<void>, onError: (error: unknown) => void): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    task()
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { isBusy, runTask };
}
