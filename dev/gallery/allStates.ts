import type { GalleryState } from "./galleryState";
import { BACKUP_STATES } from "./states/backup";
import { CALENDAR_STATES } from "./states/calendar";
import { DAY_STATES } from "./states/day";
import { HOME_STATES } from "./states/home";
import { MORE_STATES } from "./states/more";
import { NOTES_STATES } from "./states/notes";
import { ONBOARDING_STATES } from "./states/onboarding";
import { REPORT_STATES } from "./states/report";
import { SETTINGS_STATES } from "./states/settings";
import { SPREADSHEET_STATES } from "./states/spreadsheet";
import { STATS_STATES } from "./states/stats";

export const GALLERY_STATES: GalleryState[] = [
  ...ONBOARDING_STATES,
  ...HOME_STATES,
  ...DAY_STATES,
  ...CALENDAR_STATES,
  ...STATS_STATES,
  ...NOTES_STATES,
  ...MORE_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
  ...REPORT_STATES,
  ...SPREADSHEET_STATES,
];
