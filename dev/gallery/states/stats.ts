import type { GalleryState } from "../galleryState";

export const STATS_STATES: GalleryState[] = [
  { name: "stats-early", route: "/stats" },
  { name: "stats-late", route: "/stats", options: { sample: "long-text" } },
  { name: "stats-no-deadline", route: "/stats", options: { sample: "progress-99" } },
  { name: "stats-done", route: "/stats", options: { sample: "complete" } },
  { name: "stats-large", route: "/stats", options: { sample: "large" } },
  { name: "stats-empty", route: "/stats", options: { sample: "empty" } },
  { name: "stats-filipino", route: "/stats", options: { language: "fil" } },
];
