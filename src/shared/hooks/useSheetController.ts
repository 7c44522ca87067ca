import { useEffect, useState } from "react";

import { DURATION_MS } from "../theme/tokens";

export interface SheetController {
  isClosing: boolean;
  /** Slides the sheet away, then calls `onDismissed`. */
  dismiss: () => void;
  /** Slides the sheet away, then calls `onClosed` instead of `onDismissed`. */
  closeWith: (onClosed: () => void) => void;
}

/** Controls a `ModalSheet`. Only the first request to close counts; its callback unmounts the sheet. */
export function useSheetController(onDismissed: () => void): SheetController {
  const [closeRequest, setCloseRequest] = useState<{ onClosed: () => void } | null>(null);

  // The sheet's own close event does not fire if its animation is interrupted, so a timer decides.
  useEffect(() => {
    if (!closeRequest) return;
    const timeoutId = setTimeout(closeRequest.onClosed, DURATION_MS.sheet);
    return () => clearTimeout(timeoutId);
  }, [closeRequest]);

  function closeWith(onClosed: () => void): void {
    setCloseRequest((earlierRequest) => earlierRequest ?? { onClosed });
  }

  return { isClosing: closeRequest !== null, dismiss: () => closeWith(onDismissed), closeWith };
}
