import { addDays, countDaysBetween } from "@/src/domain/dates";
import { listCumulativeTotals, type DatedMinutes } from "@/src/domain/statistics";
import type { Progress } from "@/src/domain/totals";
import type { DateRange, LocalDate, Logbook } from "@/src/domain/types";

/** Fractions of the plot, from 0 to 1. `y` grows downwards. */
export interface PlotPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  range: DateRange;
  history: PlotPoint[];
  current: PlotPoint;
  targetY: number;
  finishX: number | null;
  deadlineX: number | null;
}

interface ChartInput {
  logbook: Logbook;
  progress: Progress;
  today: LocalDate;
  finishDate: LocalDate | null;
}

/** Returns null until a day is completed. Once the target is reached, the chart ends on the last entry. */
export function calculateChartGeometry({
  logbook,
  progress,
  today,
  finishDate,
}: ChartInput): ChartGeometry | null {
  const totals = listCumulativeTotals(logbook);
  const first = totals[0];
  const last = totals.at(-1);
  if (!first || !last || progress.completedDayCount === 0) return null;

  const current = progress.isTargetReached || last.date > today ? last : { ...last, date: today };
  const deadlineDate = progress.isTargetReached ? null : logbook.profile.deadlineDate;
  const lastDate = [finishDate, deadlineDate].reduce<LocalDate>(
    (latest, date) => (date && date > latest ? date : latest),
    current.date,
  );

  const dayCount = countDaysBetween(first.date, lastDate);
  const maxMinutes = Math.max(progress.requiredMinutes, progress.loggedMinutes);
  const getX = (date: LocalDate): number => countDaysBetween(first.date, date) / dayCount;
  const getY = (minutes: number): number => 1 - minutes / maxMinutes;
  const toPoint = ({ date, minutes }: DatedMinutes): PlotPoint => ({
    x: getX(date),
    y: getY(minutes),
  });
  return {
    range: { from: addDays(first.date, 1), to: lastDate },
    history: [...totals, current].map(toPoint),
    current: toPoint(current),
    targetY: getY(progress.requiredMinutes),
    finishX: finishDate ? getX(finishDate) : null,
    deadlineX: deadlineDate && deadlineDate > first.date ? getX(deadlineDate) : null,
  };
}
