import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { useAnnouncement } from "../hooks/useAnnouncement";

interface FieldErrorProps {
  /** Nothing is rendered without it. */
  text: string | undefined;
}

export function FieldError({ text }: FieldErrorProps): ReactNode {
  useAnnouncement(text);
  if (text === undefined) return null;
  return (
    <AppText role="alert" variant="caption" weight="medium" color="statusError">
      {text}
    </AppText>
  );
}
