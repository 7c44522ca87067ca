import type { reminder as english } from "../en/reminder";

export const reminder: typeof english = {
  daily: {
    title: "I-log ang oras mo",
    body: "Wala ka pang log ngayon. Isang tap lang ito.",
  },
  timeOut: {
    title: "Naka-duty ka pa ba?",
    body: "Mag-time out para mabilang ang mga oras na ito.",
  },
  failedTitle: "Hindi naitakda ang mga paalala",
  failedMessage:
    "Naka-save ang mga oras mo, pero baka hindi lumabas ang paalala. Susubok ulit ang Sanay tuwing bubuksan mo ito.",
};
