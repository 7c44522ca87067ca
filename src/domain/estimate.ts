import { addDays } from "./dates";
import { isWorkday } from "./schedule";
import { MINUTES_PER_TENTH_HOUR } from "./times";
import { calculateProgress, type Progress } from "./totals";
import type { LocalDate, Logbook } from "./types";
import { countFreeWorkdays, findFreeWorkday } from "./workdays";

const DAYS_IN_TEN_YEARS = 3653;

export interface EstimateDates {
  today: LocalDate;
  /** From `findDateInProgress`. */
  dateInProgress: LocalDate | null;
}

export type FinishEstimate =
  { status: "estimated"; date: LocalDate } | { status: "done" | "noAverage" | "tooFar" };

export interface DeadlinePace {
  remainingWorkdayCount: number;
  /** Rounded up to a tenth of an hour. Null when no workday remains. */
  neededMinutesPerDay: number | null;
  /** Negative when the estimate is after the deadline. Null without an estimate. */
  workdaysEarly: number | null;
}

interface EstimateBasis {
  logbook: Logbook;
  progress: Progress;
  firstDate: LocalDate;
}

/** A day in progress would lower the average, so it counts as the first remaining day instead. */
function getEstimateBasis(
  logbook: Logbook,
  { today, dateInProgress }: EstimateDates,
): EstimateBasis {
  if (dateInProgress && isWorkday(logbook.schedule, dateInProgress)) {
    const entries = logbook.entries.filter(({ date }) => date !== dateInProgress);
    const progress = calculateProgress({ ...logbook, entries });
    if (progress.completedDayCount > 0) {
      return { logbook: { ...logbook, entries }, progress, firstDate: dateInProgress };
    }
  }
  return { logbook, progress: calculateProgress(logbook), firstDate: addDays(today, 1) };
}

export function estimateFinishDate(logbook: Logbook, dates: EstimateDates): FinishEstimate {
  if (calculateProgress(logbook).isTargetReached) return { status: "done" };
  const basis = getEstimateBasis(logbook, dates);
  const { remainingMinutes, completedDayCount, creditedMinutes } = basis.progress;
  if (completedDayCount === 0) return { status: "noAverage" };

  // Multiplying first keeps an exact quotient exact; dividing by the average would not.
  const workdayCount = Math.ceil((remainingMinutes * completedDayCount) / creditedMinutes);
  const range = { from: basis.firstDate, to: addDays(dates.today, DAYS_IN_TEN_YEARS) };
  const date = findFreeWorkday(basis.logbook, range, workdayCount);
  return date ? { status: "estimated", date } : { status: "tooFar" };
}

function countWorkdaysEarly(
  logbook: Logbook,
  finishDate: LocalDate,
  deadlineDate: LocalDate,
): number {
  return (
    countFreeWorkdays(logbook, { from: addDays(finishDate, 1), to: deadlineDate }) -
    countFreeWorkdays(logbook, { from: addDays(deadlineDate, 1), to: finishDate })
  );
}

/** Returns null without a deadline, and once the target is reached. */
export function calculateDeadlinePace(logbook: Logbook, dates: EstimateDates): DeadlinePace | null {
  const { deadlineDate } = logbook.profile;
  if (deadlineDate === null) return null;
  const estimate = estimateFinishDate(logbook, dates);
  if (estimate.status === "done") return null;

  const basis = getEstimateBasis(logbook, dates);
  const remainingWorkdayCount = countFreeWorkdays(basis.logbook, {
    from: basis.firstDate,
    to: deadlineDate,
  });
  const neededTenths = Math.ceil(
    basis.progress.remainingMinutes / (remainingWorkdayCount * MINUTES_PER_TENTH_HOUR),
  );
  return {
    remainingWorkdayCount,
    neededMinutesPerDay: remainingWorkdayCount > 0 ? neededTenths * MINUTES_PER_TENTH_HOUR : null,
    workdaysEarly:
      estimate.status === "estimated"
        ? countWorkdaysEarly(basis.logbook, estimate.date, deadlineDate)
        : null,
  };
}
