export const onboarding = {
  step: "Step {{step}} of {{stepCount}}",
  welcomeTitle: "Every training hour,\ncounted.",
  welcomeMessage:
    "Log a day in one tap, see when you'll finish, and print your time record. No account needed.",
  name: "Your name",
  continue: "Continue",
  restore: "Restore from backup",
  scheduleTitle: "Your usual day",
  scheduleMessage: "New days start with these times.",
  forecast_one: "At {{daily}} a day, {{hours}} h takes {{count}} day.",
  forecast_other: "At {{daily}} a day, {{hours}} h takes {{count}} days.",
  start: "Start tracking",
};
