import type { GalleryState } from "../galleryState";

export const REPORT_STATES: GalleryState[] = [];
