import { buildLogbook, buildWorkEntry } from "@/test/builders";
import { importCsv, openCsv } from "@/test/importCsv";

import { addDays } from "../../dates";
import { planDay, planImport } from "../planImport";
import { serializeCsv } from "../serializeCsv";

const TWO_DAYS_CSV = "Date,In,Out\n2027-01-11,8:00,12:00\n2027-01-12,8:00,18:00";

function planDays(text: string, logbook = buildLogbook()) {
  return importCsv(text).days.map((day) => planDay(day, openCsv(text).mapping, logbook));
}

describe("a date that is already logged", () => {
  const logbook = buildLogbook({ entries: [buildWorkEntry({ remark: "Orientation" })] });
  const days = planDays(TWO_DAYS_CSV, logbook);

  it("is left out under keep", () => {
    expect(planImport(days, logbook, "keep")).toMatchObject({
      drafts: [{ date: "2027-01-12" }],
      importedMinutes: 600,
      loggedMinutesBefore: 480,
      loggedMinutesAfter: 1080,
    });
  });

  it("counts once under replace", () => {
    expect(planImport(days, logbook, "replace")).toMatchObject({
      drafts: [{ date: "2027-01-11" }, { date: "2027-01-12" }],
      loggedMinutesAfter: 840,
    });
  });

  it("keeps its remark when the sheet has no remark column", () => {
    expect(days[0]?.draft.remark).toBe("Orientation");
  });

  it("keeps its remark when the remark cell is blank", () => {
    const [day] = planDays("Date,In,Out,Remarks\n2027-01-11,8:00,17:00,", logbook);

    expect(day?.draft.remark).toBe("Orientation");
  });

  it("takes the blank remark of an export", () => {
    const [day] = planDays(
      serializeCsv([buildWorkEntry({ remark: "" })], logbook.settings),
      logbook,
    );

    expect(day?.draft.remark).toBe("");
  });
});

it("totals credited minutes", () => {
  const logbook = buildLogbook({ settings: { dailyCapMinutes: 480 } });

  expect(planImport(planDays(TWO_DAYS_CSV, logbook), logbook, "keep").importedMinutes).toBe(720);
});

it.each([
  ["8", 480],
  ["8.8", null],
  ["8:50", null],
  ["#VALUE!", null],
])("compares a sheet total of %j with 8h 50m of times", (hours, differingSheetMinutes) => {
  expect(planDays(`Date,In,Out,Hours\n2027-01-11,8:00,16:50,${hours}`)).toMatchObject([
    { differingSheetMinutes },
  ]);
});

it.each([
  [3998, false],
  [3999, true],
])("with %d logged days, two more are over the limit: %j", (length, isOverEntryLimit) => {
  const entries = Array.from({ length }, (_, index) =>
    buildWorkEntry({ date: addDays("2010-01-01", index) }),
  );
  const logbook = buildLogbook({ entries });

  expect(planImport(planDays(TWO_DAYS_CSV, logbook), logbook, "keep").isOverEntryLimit).toBe(
    isOverEntryLimit,
  );
});
