export const reminder = {
  daily: {
    title: "Log your hours",
    body: "Today isn't logged yet. It takes one tap.",
  },
  timeOut: {
    title: "Still on duty?",
    body: "Add your time out so that these hours count.",
  },
  failedTitle: "Couldn't set your reminders",
  failedMessage:
    "Your hours are saved, but a reminder may not appear. Sanay tries again each time you open it.",
};
