import type { profile as english } from "../en/profile";

export const profile: typeof english = {
  title: "Profile",
  subtitle: "Lalabas sa report mo",
  group: {
    trainee: "Ikaw",
    company: "Saan ka nag-o-OJT",
    target: "Target",
  },
  field: {
    name: "Pangalan",
    school: "Paaralan",
    course: "Kurso",
    company: "Kompanya",
    supervisorName: "Pangalan ng supervisor",
    supervisorPosition: "Posisyon ng supervisor",
    requiredHours: "Kailangang oras",
    priorHours: "Mga naunang oras",
    deadlineDate: "Deadline",
  },
  moreOptions: "Naunang oras at deadline",
  priorHoursHint: "Mga oras na hindi mo ila-log dito, gaya ng sa dating kompanya",
  deadlineHint: "Makikita sa Stats ang kailangang oras kada araw",
  saved: "Na-save ang profile",
};
