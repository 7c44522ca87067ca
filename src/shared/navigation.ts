import { router, type Href } from "expo-router";

import type { LocalDate } from "@/src/domain/types";

/** The transparent routes, which show only a sheet or a dialog. */
export const OVERLAY_ROUTES = ["day/[date]/index", "day/[date]/finish", "reset"];

/** Goes back, or to Home when a link or a notification opened the screen with no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openDayEditor(date: LocalDate): void {
  router.navigate(`/day/${date}/edit`);
}

/** Opens the Day Summary of a logged date, or the editor of an empty one. */
export function openDay(date: LocalDate, isLogged: boolean): void {
  if (isLogged) router.navigate(`/day/${date}`);
  else openDayEditor(date);
}

/** The editor of an entry to review, with the suggested times filled in. */
export function getFixPath(date: LocalDate): Href {
  return `/day/${date}/edit?fix=true`;
}
