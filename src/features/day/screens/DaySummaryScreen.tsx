import type { ReactNode } from "react";

import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { OverlayHost } from "@/src/shared/components/Overlay";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";

import { DaySummarySheet } from "../components/DaySummarySheet";

export function DaySummaryScreen(): ReactNode {
  const date = useDateParameter();
  return date ? (
    <OverlayHost>
      <DaySummarySheet date={date} />
    </OverlayHost>
  ) : (
    <NotFoundScreen />
  );
}
