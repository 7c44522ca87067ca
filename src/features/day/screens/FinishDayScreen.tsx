import { useState, type ReactNode } from "react";

import { proposeCompleteDay } from "@/src/domain/dayProposal";
import { findEntry } from "@/src/domain/entryLookup";
import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { OverlayScreen } from "@/src/shared/components/OverlayScreen";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { FinishDaySheet } from "../components/FinishDaySheet";

/** "Done for today?": opened by Quick Log when lunch taps were missed. */
export function FinishDayScreen(): ReactNode {
  const date = useDateParameter();
  const { entries } = useLogbook();
  // The entry as tapped. It stays on the sheet while the sheet slides away after a save.
  const [entry] = useState(() => (date ? findEntry(entries, date) : undefined));
  const proposal = entry?.type === "work" ? proposeCompleteDay(entry) : null;
  if (!entry || !proposal) return <NotFoundScreen />;
  return (
    <OverlayScreen>
      <FinishDaySheet entry={entry} proposal={proposal} />
    </OverlayScreen>
  );
}
