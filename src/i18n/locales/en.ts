import { backup } from "./en/backup";
import { calendar } from "./en/calendar";
import { celebration } from "./en/celebration";
import { day } from "./en/day";
import { home } from "./en/home";
import { logs } from "./en/logs";
import { more } from "./en/more";
import { notes } from "./en/notes";
import { onboarding } from "./en/onboarding";
import { profile } from "./en/profile";
import { reminder } from "./en/reminder";
import { report } from "./en/report";
import { settings } from "./en/settings";
import { shared } from "./en/shared";
import { spreadsheet } from "./en/spreadsheet";
import { stats } from "./en/stats";

export const en = {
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

export type Translations = typeof en;
