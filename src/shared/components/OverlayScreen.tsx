import { useEffect, type ReactNode } from "react";

import { OverlayHost } from "./Overlay";
import { useFeedback } from "../providers/FeedbackProvider";

interface OverlayScreenProps {
  children: ReactNode;
}

/** The root of a transparent route that shows only a sheet or a dialog. */
export function OverlayScreen({ children }: OverlayScreenProps): ReactNode {
  const { setMessageEdge } = useFeedback();

  // The snackbar is drawn above every route, and at the bottom it would cover the sheet.
  useEffect(() => {
    setMessageEdge("top");
    return () => setMessageEdge("bottom");
  }, [setMessageEdge]);

  return <OverlayHost>{children}</OverlayHost>;
}
