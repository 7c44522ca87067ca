import type { ReactNode } from "react";

import { OverlayScreen } from "@/src/shared/components/OverlayScreen";

import { ResetDialog } from "../components/ResetDialog";

export function ResetScreen(): ReactNode {
  return (
    <OverlayScreen>
      <ResetDialog />
    </OverlayScreen>
  );
}
