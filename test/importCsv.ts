import { readFileSync } from "node:fs";

import { findMappingProblem } from "@/src/domain/spreadsheet/columnMapping";
import {
  inspectDateColumn,
  needsAnswer,
  readDateColumn,
} from "@/src/domain/spreadsheet/inspectDateColumn";
import { readDays, type SheetDays } from "@/src/domain/spreadsheet/readDays";
import { readSheet } from "@/src/domain/spreadsheet/readSheet";
import type { DateAnswers } from "@/src/domain/spreadsheet/resolveDates";
import { suggestMapping } from "@/src/domain/spreadsheet/suggestMapping";
import type { EntryDraft } from "@/src/domain/types";

export function readCsvFixture(name: string): string {
  return readFileSync(`test/fixtures/spreadsheet/${name}`, "utf8");
}

/** Reads `text` as far as the import's first step. Throws if the file is refused. */
export function openCsv(text: string) {
  const result = readSheet({ name: "hours.csv", text });
  if (!result.isValid)
    throw new Error(`readSheet refused the text: ${JSON.stringify(result.problem)}`);
  const mapping = suggestMapping(result.sheet);
  return { sheet: result.sheet, mapping, dateColumn: inspectDateColumn(result.sheet, mapping) };
}

/** Reads `text` with the suggested columns. Throws where the screen would not let the user continue. */
export function importCsv(
  text: string,
  answers: DateAnswers = {},
  today = "2027-06-01",
): SheetDays {
  const { sheet, mapping, dateColumn } = openCsv(text);
  const mappingProblem = findMappingProblem(mapping);
  if (mappingProblem) throw new Error(`The suggested mapping is incomplete: ${mappingProblem}.`);
  if (needsAnswer(dateColumn, answers)) throw new Error("answers leaves a date question open.");
  return readDays(sheet, { mapping, dates: readDateColumn(dateColumn, answers), today });
}

export function importDrafts(text: string, answers?: DateAnswers): EntryDraft[] {
  return importCsv(text, answers).days.map(({ draft }) => draft);
}

export function listRowProblems(text: string, answers?: DateAnswers) {
  return importCsv(text, answers).unreadableRows.map(({ row, problem }) => ({
    rowNumber: row.rowNumber,
    ...problem,
  }));
}
