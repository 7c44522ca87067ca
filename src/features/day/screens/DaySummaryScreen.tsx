import type { ReactNode } from "react";

import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { OverlayScreen } from "@/src/shared/components/OverlayScreen";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";

import { DaySummarySheet } from "../components/DaySummarySheet";

export function DaySummaryScreen(): ReactNode {
  const date = useDateParameter();
  return date ? (
    <OverlayScreen>
      <DaySummarySheet date={date} />
    </OverlayScreen>
  ) : (
    <NotFoundScreen />
  );
}
