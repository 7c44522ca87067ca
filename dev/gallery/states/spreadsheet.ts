import type { GalleryState } from "../galleryState";

export const SPREADSHEET_STATES: GalleryState[] = [];
