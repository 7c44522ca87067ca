import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { OverlayScreen } from "@/src/shared/components/OverlayScreen";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";

import { DaySummarySheet } from "../components/DaySummarySheet";

export function DaySummaryScreen(): ReactNode {
  const date = useDateParameter();
  const { hideMessage } = useFeedback();
  const { after } = useLocalSearchParams();

  // An earlier snackbar would cover the sheet's title. The note editor's has an Undo, so it stays.
  const handleOpened = useEffectEvent(() => {
    if (after !== "note") hideMessage();
  });
  useEffect(() => handleOpened(), []);

  return date ? (
    <OverlayScreen>
      <DaySummarySheet date={date} />
    </OverlayScreen>
  ) : (
    <NotFoundScreen />
  );
}
