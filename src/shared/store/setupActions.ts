import { DEFAULT_PROFILE_DETAILS, DEFAULT_SETTINGS } from "@/src/domain/defaults";
import { applyScheduleToEntries } from "@/src/domain/schedule";
import type { Profile, Schedule, Settings } from "@/src/domain/types";

import type { ActionContext } from "./types";

export interface SetupActions {
  completeOnboarding(trainee: Pick<Profile, "name" | "requiredHours">, schedule: Schedule): void;
  updateProfile(fields: Partial<Profile>): void;
  updateSettings(fields: Partial<Settings>): void;
  /** With `appliesToLoggedDays`, also rewrites every entry's `scheduledShift`, never its times. */
  saveSchedule(schedule: Schedule, options: { appliesToLoggedDays: boolean }): void;
}

export function createSetupActions(context: ActionContext): SetupActions {
  return {
    completeOnboarding({ name, requiredHours }, schedule) {
      const createdAt = context.getTimestamp();
      const profile = { ...DEFAULT_PROFILE_DETAILS, name, requiredHours, createdAt };
      context.replaceLogbook({
        profile,
        schedule,
        settings: DEFAULT_SETTINGS,
        entries: [],
        notes: [],
      });
    },
    updateProfile(fields) {
      context.commitChange({ profile: { ...context.getLogbook().profile, ...fields } });
    },
    updateSettings(fields) {
      context.commitChange({ settings: { ...context.getLogbook().settings, ...fields } });
    },
    saveSchedule(schedule, { appliesToLoggedDays }) {
      const entries = appliesToLoggedDays ? context.getLogbook().entries : [];
      const updatedAt = context.getTimestamp();
      const savedEntries = applyScheduleToEntries(entries, schedule).map((entry) => ({
        ...entry,
        updatedAt,
      }));
      context.commitChange({ schedule, savedEntries });
    },
  };
}
