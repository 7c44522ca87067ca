import fc from "fast-check";

import { paginateSections } from "../pagination";
import { TEXT_STYLES } from "../textLayout";

const { lineHeight } = TEXT_STYLES.body;

const HEIGHTS = {
  firstPage: 31 * lineHeight,
  laterPage: 51 * lineHeight,
  sectionHeading: lineHeight,
  sectionTotal: lineHeight,
  rowPadding: 0,
  lastPageParts: 5 * lineHeight,
};

/** Takes the line count of each row of each section. Every line is a distinct string. */
function buildSections(lineCountsBySection: number[][]) {
  return lineCountsBySection.map((lineCounts, sectionIndex) => ({
    rows: lineCounts.map((length, rowIndex) => ({
      lines: Array.from({ length }, (_, index) => `${sectionIndex}.${rowIndex}.${index}`),
    })),
  }));
}

function listLineCountsByPage(...lineCountsBySection: number[][]) {
  return paginateSections(buildSections(lineCountsBySection), HEIGHTS).map((slices) =>
    slices.flatMap(({ rows }) => rows.map(({ lines }) => lines.length)),
  );
}

const sectionsArbitrary = fc
  .array(fc.array(fc.oneof(fc.nat(4), fc.nat(150)), { minLength: 1 }), { minLength: 1 })
  .map(buildSections);

it("uses one page when the rows, the total and lastPageParts fit exactly", () => {
  expect(listLineCountsByPage([12, 12])).toEqual([[12, 12]]);
});

it("moves the last row to the page of lastPageParts", () => {
  expect(listLineCountsByPage([12, 12, 1])).toEqual([[12, 12], [1]]);
});

it("moves a row of 24 lines to the next page whole", () => {
  expect(listLineCountsByPage([10, 24])).toEqual([[10], [24]]);
});

it("continues a longer row over as many pages as it needs", () => {
  expect(listLineCountsByPage([10, 100])).toEqual([[10, 20], [50], [30]]);
});

it("moves a short section to the next page whole", () => {
  expect(listLineCountsByPage([20], [4, 4, 4])).toEqual([[20], [4, 4, 4]]);
});

it("keeps every line once and in order", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const listLines = (parts: typeof sections) =>
        parts.flatMap(({ rows }) => rows.flatMap(({ lines }) => lines));

      expect(listLines(paginateSections(sections, HEIGHTS).flat())).toEqual(listLines(sections));
    }),
  );
});

it("ends each section exactly once", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const slices = paginateSections(sections, HEIGHTS).flat();

      expect(slices.filter(({ endsSection }) => endsSection)).toHaveLength(sections.length);
    }),
  );
});

it("leaves no later page empty", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      expect(paginateSections(sections, HEIGHTS).slice(1)).not.toContainEqual([]);
    }),
  );
});
