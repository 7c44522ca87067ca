export const profile = {
  title: "Profile",
  subtitle: "Printed on your report",
  group: {
    trainee: "You",
    company: "Where you train",
    target: "Target",
  },
  field: {
    name: "Name",
    school: "School",
    course: "Course",
    company: "Company",
    supervisorName: "Supervisor's name",
    supervisorPosition: "Supervisor's position",
    requiredHours: "Required hours",
    priorHours: "Hours completed earlier",
    deadlineDate: "Deadline",
  },
  moreOptions: "Earlier hours and deadline",
  priorHoursHint: "Hours you won't log here, such as from another company",
  deadlineHint: "Stats shows the hours you need each day to meet it",
  saved: "Profile saved",
};
