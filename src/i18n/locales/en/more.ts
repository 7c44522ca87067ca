export const more = {
  profileHint: "Profile · school, company, supervisor",
  records: "Records",
  app: "App",
  savedDays_one: "{{count}} saved day",
  savedDays_other: "{{count}} saved days",
  reportHint: "A PDF for your school or supervisor",
  settingsHint: "Schedule, reminder, appearance, backup",
  backupAge: "Last backup {{dayCount}} days ago",
  backupHint: "Keep a copy off this phone",
  privacy: "No account, no tracking, no internet needed.",
};
