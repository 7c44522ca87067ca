export const MAX_FILE_MEGABYTES = 40;
export const MAX_ENTRY_COUNT = 4000;
export const MAX_NOTE_COUNT = 4000;
/** Characters in a remark or a note body. */
export const MAX_TEXT_LENGTH = 4000;
export const MAX_PROFILE_FIELD_LENGTH = 120;
export const MAX_HOURS = 10_000;
export const MIN_DATE = "2000-01-01";
export const MAX_DATE = "2099-12-31";

/** A change would exceed `MAX_ENTRY_COUNT` or `MAX_NOTE_COUNT`. */
export class RecordLimitError extends Error {
  constructor(
    readonly collection: "entries" | "notes",
    readonly limit: number,
  ) {
    super(`The number of ${collection} would exceed the limit of ${limit}.`);
  }
}
