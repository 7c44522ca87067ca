import type { Translations } from "./en";
import { backup } from "./fil/backup";
import { calendar } from "./fil/calendar";
import { celebration } from "./fil/celebration";
import { day } from "./fil/day";
import { home } from "./fil/home";
import { logs } from "./fil/logs";
import { more } from "./fil/more";
import { notes } from "./fil/notes";
import { onboarding } from "./fil/onboarding";
import { profile } from "./fil/profile";
import { reminder } from "./fil/reminder";
import { report } from "./fil/report";
import { settings } from "./fil/settings";
import { shared } from "./fil/shared";
import { spreadsheet } from "./fil/spreadsheet";
import { stats } from "./fil/stats";

export const fil: Translations = {
  ...shared,
  backup,
  calendar,
  celebration,
  day,
  home,
  logs,
  more,
  notes,
  onboarding,
  profile,
  reminder,
  report,
  settings,
  spreadsheet,
  stats,
};
