import { createStore, type StoreApi } from "zustand/vanilla";

import { rearmCelebration } from "@/src/domain/celebration";
import { applyLogbookChange, type LogbookChange } from "@/src/domain/logbookChange";
import type { Logbook } from "@/src/domain/types";
import type { AppServices, Repository } from "@/src/services/types";

import { createEntryActions, type EntryActions } from "./entryActions";
import { createNoteActions, type NoteActions } from "./noteActions";
import { createSetupActions, type SetupActions } from "./setupActions";
import type { ActionContext } from "./types";

/** The only writers. Each is synchronous and one transaction; on failure it throws and changes nothing. */
export interface LogbookActions extends EntryActions, NoteActions, SetupActions {
  replaceLogbook(logbook: Logbook): void;
}

interface LogbookState {
  /** Null until onboarding or a restore. */
  logbook: Logbook | null;
  actions: LogbookActions;
}

export type LogbookStore = StoreApi<LogbookState>;

export function requireLogbook({ logbook }: LogbookState): Logbook {
  if (!logbook) throw new Error("The logbook is null: onboarding has not been completed.");
  return logbook;
}

export function createLogbookStore(
  repository: Repository,
  { clock, idGenerator }: Pick<AppServices, "clock" | "idGenerator">,
): LogbookStore {
  return createStore<LogbookState>((setState, getState) => {
    function commitChange(change: LogbookChange): void {
      const previous = requireLogbook(getState());
      const logbook = rearmCelebration(applyLogbookChange(previous, change));
      const settings = logbook.settings === previous.settings ? undefined : logbook.settings;
      repository.commitChange({ ...change, settings });
      setState({ logbook });
    }

    function replaceLogbook(replacement: Logbook): void {
      const logbook = rearmCelebration(replacement);
      repository.replaceLogbook(logbook);
      setState({ logbook });
    }

    const context: ActionContext = {
      getLogbook: () => requireLogbook(getState()),
      getTimestamp: () => clock.getNow().toISOString(),
      createId: () => idGenerator.createId(),
      commitChange,
      replaceLogbook,
    };
    return {
      logbook: repository.loadLogbook(),
      actions: {
        ...createEntryActions(context),
        ...createNoteActions(context),
        ...createSetupActions(context),
        replaceLogbook,
      },
    };
  });
}
