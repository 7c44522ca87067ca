import type { more as english } from "../en/more";

export const more: typeof english = {
  profileHint: "Profile · paaralan, kompanya, supervisor",
  records: "Mga record",
  app: "App",
  savedDays_one: "{{count}} araw ang naka-save",
  savedDays_other: "{{count}} araw ang naka-save",
  reportHint: "PDF para sa paaralan o supervisor mo",
  settingsHint: "Schedule, paalala, itsura, backup",
  backupAge: "{{dayCount}} araw na ang huling backup",
  backupHint: "Magtabi ng kopya sa labas ng phone",
  privacy: "Walang account, walang tracking, hindi kailangan ng internet.",
};
