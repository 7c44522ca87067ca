import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";

import { DayEditor } from "../components/DayEditor";

export function DayEditorScreen(): ReactNode {
  const date = useDateParameter();
  const { fix } = useLocalSearchParams();
  return date ? (
    <DayEditor key={date} date={date} startsWithFix={fix === "true"} />
  ) : (
    <NotFoundScreen />
  );
}
