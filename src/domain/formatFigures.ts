import { MINUTES_PER_HOUR, MINUTES_PER_TENTH_HOUR } from "./times";
import type { Progress } from "./totals";

function roundToTenths(minutes: number): number {
  return Math.round(minutes / MINUTES_PER_TENTH_HOUR);
}

/** Exact, so that rows add up: `8h`, `7h 45m`, `45m`, `0h`. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const remainder = minutes % MINUTES_PER_HOUR;
  if (remainder === 0) return `${hours}h`;
  return hours === 0 ? `${remainder}m` : `${hours}h ${remainder}m`;
}

/** For calendar cells and chart labels only: `8h`, `7.8h`. */
export function formatShortDuration(minutes: number): string {
  return `${roundToTenths(minutes) / 10}h`;
}

/** Always one decimal and no unit: `7.0`. */
export function formatAverageHours(minutes: number): string {
  return (roundToTenths(minutes) / 10).toFixed(1);
}

/** Hours with at most one decimal and no unit, and a whole percentage from 0 to 100. */
export interface ProgressFigures {
  logged: string;
  required: string;
  remaining: string;
  percent: number;
}

/** No figure rounds up to the target, and `logged` plus `remaining` is `required` until then. */
export function formatProgress({
  loggedMinutes,
  requiredMinutes,
}: Pick<Progress, "loggedMinutes" | "requiredMinutes">): ProgressFigures {
  const requiredTenths = roundToTenths(requiredMinutes);
  const maxTenths = loggedMinutes < requiredMinutes ? requiredTenths - 1 : Infinity;
  const loggedTenths = Math.min(roundToTenths(loggedMinutes), maxTenths);
  return {
    logged: String(loggedTenths / 10),
    required: String(requiredTenths / 10),
    remaining: String(Math.max(0, requiredTenths - loggedTenths) / 10),
    percent: Math.min(100, Math.floor((100 * loggedMinutes) / requiredMinutes)),
  };
}
