import { buildLogbook, buildNote, buildWorkEntry, SPLIT_SHIFT } from "@/test/builders";

import { DEFAULT_TIMES } from "../../defaults";
import { serializeBackup } from "../backupFormat";
import { parseBackup } from "../parseBackup";

const EXPORTED_AT = "2027-01-11T10:00:00.000Z";
const LOGBOOK = buildLogbook({ entries: [buildWorkEntry()], notes: [buildNote()] });
const BACKUP_TEXT = serializeBackup(LOGBOOK, EXPORTED_AT);

function editBackup(fields: object) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...fields }, null, 2);
}

describe("parseBackup", () => {
  it.each([
    ["a byte-order mark", `\uFEFF${BACKUP_TEXT}`],
    ["CRLF line ends", editBackup({}).replaceAll("\n", "\r\n")],
    ["unknown keys", editBackup({ device: "phone", entries: [{ ...buildWorkEntry(), mood: 3 }] })],
    ["wrong stored minutes", editBackup({ entries: [{ ...buildWorkEntry(), minutes: 9999 }] })],
  ])("reads the same logbook from a file with %s", (_, text) => {
    expect(parseBackup(text)).toEqual({
      isValid: true,
      backup: { exportedAt: EXPORTED_AT, logbook: LOGBOOK },
    });
  });

  it.each([
    ["an empty file", "", { kind: "empty" }],
    ["a truncated file", BACKUP_TEXT.slice(0, -20), { kind: "notJson" }],
    ["other JSON", "[1, 2]", { kind: "notBackup" }],
    [
      "a version and nothing else",
      '{"formatVersion":1}',
      { kind: "missingPart", value: "profile" },
    ],
    ["a later version", editBackup({ formatVersion: 2 }), { kind: "unknownVersion", value: "2" }],
    [
      "no entries part",
      editBackup({ entries: undefined }),
      { kind: "missingPart", value: "entries" },
    ],
    [
      "February 30",
      editBackup({ entries: [buildWorkEntry({ date: "2027-02-30" })] }),
      { path: ["entries", 0, "date"], message: "dateInvalid" },
    ],
    [
      "a reversed session",
      editBackup({ entries: [buildWorkEntry({ amOut: "07:00" })] }),
      { path: ["entries", 0, "amOut"], message: "timeOutNotAfterTimeIn" },
    ],
    [
      "two entries on one date",
      editBackup({ entries: [buildWorkEntry(), buildWorkEntry({ id: "b" })] }),
      { kind: "duplicateDate", value: "2027-01-11" },
    ],
    [
      "two notes with one ID",
      editBackup({ notes: [buildNote(), buildNote()] }),
      { kind: "duplicateId" },
    ],
    ["4,001 notes", editBackup({ notes: Array(4001).fill(0) }), { kind: "tooManyRecords" }],
  ])("rejects %s", (_, text, problem) => {
    expect(parseBackup(text)).toMatchObject({ isValid: false, problem });
  });

  it("accepts a work day that is later than the export", () => {
    expect(
      parseBackup(editBackup({ entries: [buildWorkEntry({ date: "2099-01-05" })] })).isValid,
    ).toBe(true);
  });

  it("sorts the entries by date", () => {
    const entries = [buildWorkEntry(), buildWorkEntry({ date: "2027-01-12" })];

    expect(parseBackup(editBackup({ entries: [...entries].reverse() }))).toMatchObject({
      backup: { logbook: { entries } },
    });
  });

  it("supplies the defaults for a file that has only the required fields", () => {
    const { id, date, type, remark, createdAt, updatedAt } = buildWorkEntry();
    const text = editBackup({
      profile: {
        id: 1,
        name: "Test Trainee",
        school: "",
        company: "",
        supervisorName: "",
        supervisorPosition: "",
        requiredHours: 486,
        createdAt,
      },
      schedule: {
        mode: "split",
        ...DEFAULT_TIMES,
        amIn: "07:00",
        workdays: [1, 2, 3, 4, 5],
        lunchEndForQuickLog: "13:00",
      },
      settings: {
        reminderOn: false,
        reminderTime: "18:00",
        theme: "system",
        celebrated: false,
        lastBackupAt: null,
      },
      entries: [
        {
          id,
          date,
          type,
          mode: "split",
          ...DEFAULT_TIMES,
          minutes: 480,
          remark,
          createdAt,
          updatedAt,
        },
      ],
      notes: [],
    });

    const logbook = buildLogbook({
      schedule: { amIn: "07:00" },
      entries: [buildWorkEntry({ scheduledShift: { ...SPLIT_SHIFT, amIn: "07:00" } })],
    });
    expect(parseBackup(text)).toMatchObject({ backup: { logbook } });
  });
});
