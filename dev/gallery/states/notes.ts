import { pressControls, type GalleryState } from "../galleryState";

export const NOTES_STATES: GalleryState[] = [
  { name: "notes-typical", route: "/notes" },
  { name: "notes-filtered", route: "/notes", prepare: pressControls(["Learning", "checkbox"]) },
  {
    name: "notes-no-results",
    route: "/notes",
    prepare: (page) => page.getByLabel("Search notes").fill("firewall"),
  },
  { name: "notes-long-text", route: "/notes", options: { sample: "long-text" } },
  { name: "notes-empty", route: "/notes", options: { sample: "empty" } },
  { name: "note-new", route: "/note/new" },
  { name: "note-invalid", route: "/note/new", prepare: pressControls("Save") },
  { name: "note-edit", route: "/note/note-2027-03-15" },
  { name: "note-delete", route: "/note/note-2027-03-15", prepare: pressControls("Delete note") },
];
