import type { GalleryState } from "../galleryState";

export const MORE_STATES: GalleryState[] = [
  { name: "more-backup-due", route: "/more" },
  { name: "more-empty", route: "/more", options: { sample: "empty" } },
  { name: "more-long-text", route: "/more", options: { sample: "long-text" } },
  { name: "profile-typical", route: "/profile" },
  { name: "profile-empty", route: "/profile", options: { sample: "empty" } },
  {
    name: "profile-long-text",
    route: "/profile",
    options: { sample: "long-text" },
    prepare: (page) => page.getByText("Stats shows the hours").scrollIntoViewIfNeeded(),
  },
  {
    name: "profile-invalid",
    route: "/profile",
    prepare: (page) => page.getByLabel("Name", { exact: true }).fill(""),
  },
];
