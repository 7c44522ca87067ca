import type { NoteDraft, Profile } from "@/src/domain/types";

// Every person and organisation in this file is fictional.

export const SAMPLE_PROFILE: Omit<Profile, "createdAt" | "deadlineDate"> = {
  name: "Andrea Santos",
  school: "San Isidro State College",
  course: "BS Information Technology",
  company: "Luntian Logistics, Inc.",
  supervisorName: "Ramon Villareal",
  supervisorPosition: "IT Operations Manager",
  requiredHours: 486,
  priorHours: 0,
};

export const LONG_PROFILE: typeof SAMPLE_PROFILE = {
  name: "Maria-Concepcion Immaculada de los Santos-Villanueva y Magsaysay",
  school: "Polytechnic University of San Isidro and the Northern Provinces, College of Computing",
  course: "Bachelor of Science in Information Technology, major in Network Administration",
  company: "Luntian Integrated Logistics, Warehousing & Cold Storage Corporation (R&D <Lab>)",
  supervisorName: "Engr. Ramon Bartolome Villareal-Dimaculangan III",
  supervisorPosition: "Senior Assistant Vice President for Information Technology Operations",
  requiredHours: 10_000,
  priorHours: 8765.5,
};

export const SAMPLE_REMARKS = [
  "Imaged and deployed laptops for the accounting team",
  "Help desk: printers and password resets",
  "",
  "Traced and labelled the second-floor patch panel",
  "Updated the asset inventory",
  "Shadowed the monthly server patching",
  "",
];

export const SAMPLE_NOTES: Omit<NoteDraft, "date">[] = [
  { category: "reminder", body: "Have this month's time record signed before Friday." },
  { category: "learning", body: "Label both ends of a patch cable before it goes into the tray." },
  {
    category: "task",
    body: "Set up six laptops for the accounting team and updated the asset list.",
  },
  { category: "task", body: "Closed 14 help desk tickets, mostly printers and password resets." },
  { category: "learning", body: "Ask what changed last. It explains most tickets." },
  { category: "task", body: "Wrote a one-page guide to joining the office Wi-Fi." },
];
