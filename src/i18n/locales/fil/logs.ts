import type { logs as english } from "../en/logs";

export const logs: typeof english = {
  title: "Mga log",
  emptyTitle: "Wala pang naka-log na araw",
  emptyMessage: "Makikita rito ang bawat araw na ise-save mo.",
  noMatchTitle: "Walang ganitong araw",
  noMatchMessage: "Walang naka-save na araw na tugma sa filter.",
  showAll: "Ipakita lahat",
};
