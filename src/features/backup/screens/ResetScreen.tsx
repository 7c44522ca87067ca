import type { ReactNode } from "react";

import { OverlayHost } from "@/src/shared/components/Overlay";

import { ResetDialog } from "../components/ResetDialog";

export function ResetScreen(): ReactNode {
  return (
    <OverlayHost>
      <ResetDialog />
    </OverlayHost>
  );
}
