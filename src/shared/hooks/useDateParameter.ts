import { useLocalSearchParams } from "expo-router";

import { localDateSchema } from "@/src/domain/schemas";
import type { LocalDate } from "@/src/domain/types";

/** Returns the route's `date` parameter, or undefined if it is missing or not a valid date. */
export function useDateParameter(): LocalDate | undefined {
  return localDateSchema.safeParse(useLocalSearchParams().date).data;
}
