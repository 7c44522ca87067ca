import { formatDuration, formatProgress } from "../formatFigures";
import { getContentArea } from "./paper";
import type { ReportModel } from "./reportModel";
import { PART_SIZES } from "./templates/sharedParts";
import { estimateTextHeight, TEXT_STYLES } from "./textLayout";

// The views of the templates in `sharedParts`. Each `height` is an upper bound in points.

interface LabelledValue {
  label: string;
  value: string;
}

export interface HeaderView {
  fields: LabelledValue[];
  height: number;
  /** The height of the shorter header on every page but the first. */
  runningHeight: number;
}

export interface SummaryView {
  figures: (LabelledValue & { isEmphasized?: boolean })[];
  dayCounts: string;
  percent: number;
}

export interface Signer {
  name: string;
  caption: string;
}

export interface SignaturesView {
  signers: Signer[];
  height: number;
}

export function createHeaderView({ profile, paper }: ReportModel): HeaderView {
  const { width } = getContentArea(paper);
  const fieldWidth = (width - 2 * PART_SIZES.fieldGap) / 3;
  const fieldRows = [
    [
      { label: "Trainee", value: profile.name },
      { label: "School", value: profile.school },
      { label: "Course", value: profile.course },
    ],
    [
      { label: "Company", value: profile.company },
      { label: "Supervisor", value: profile.supervisorName },
      { label: "Position", value: profile.supervisorPosition },
    ],
  ];
  const rowHeights = fieldRows.map(
    (fields) =>
      PART_SIZES.fieldFixedHeight +
      Math.max(
        ...fields.map(({ value }) => estimateTextHeight(value, fieldWidth, TEXT_STYLES.name)),
      ),
  );
  return {
    fields: fieldRows.flat(),
    height: PART_SIZES.title + rowHeights.reduce((total, height) => total + height),
    runningHeight:
      PART_SIZES.runningHeaderFixedHeight +
      estimateTextHeight(profile.name, width / 2, TEXT_STYLES.name),
  };
}

export function createSummaryView({
  minutesBeforeRange,
  rangeTotals,
  progress,
}: ReportModel): SummaryView {
  const dayCounts = [
    { count: rangeTotals.completedDayCount, singular: "day completed", plural: "days completed" },
    { count: rangeTotals.holidayCount, singular: "holiday", plural: "holidays" },
    { count: rangeTotals.absentCount, singular: "absence", plural: "absences" },
  ];
  return {
    figures: [
      { label: "Before this period", value: formatDuration(minutesBeforeRange) },
      { label: "This period", value: formatDuration(rangeTotals.creditedMinutes) },
      {
        label: "Total completed",
        value: formatDuration(progress.loggedMinutes),
        isEmphasized: true,
      },
      { label: "Required", value: formatDuration(progress.requiredMinutes) },
      { label: "Remaining", value: formatDuration(progress.remainingMinutes) },
    ],
    dayCounts: dayCounts
      .filter(({ count }) => count > 0)
      .map(({ count, singular, plural }) => `${count} ${count === 1 ? singular : plural}`)
      .join(" · "),
    percent: formatProgress(progress).percent,
  };
}

/** Returns null when the settings turn signature lines off. */
export function createSignaturesView({
  profile,
  paper,
  settings,
}: ReportModel): SignaturesView | null {
  if (!settings.hasSignatureLines) return null;
  const signers = [
    { name: profile.name, caption: "Trainee" },
    {
      name: profile.supervisorName,
      caption: ["Supervisor", profile.supervisorPosition].filter(Boolean).join(" · "),
    },
  ];
  const width = (getContentArea(paper).width - PART_SIZES.signerGap) / 2 - PART_SIZES.dateLine;
  const signerHeights = signers.map(
    ({ name, caption }) =>
      estimateTextHeight(name, width, TEXT_STYLES.name) +
      estimateTextHeight(caption, width, TEXT_STYLES.caption),
  );
  return {
    signers,
    height: PART_SIZES.certification + PART_SIZES.signatureSpace + Math.max(...signerHeights),
  };
}
