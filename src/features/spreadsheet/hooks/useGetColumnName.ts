import { useTranslation } from "react-i18next";

import type { SheetColumn } from "@/src/domain/spreadsheet/readSheet";

import { toColumnLetters } from "../helpers/toColumnLetters";

/** Returns the function that names a column by its label, or else by its letter. */
export function useGetColumnName(): (column: SheetColumn) => string {
  const { t } = useTranslation();
  return ({ index, label }) => {
    const letters = toColumnLetters(index);
    return label ? `${label} (${letters})` : t("spreadsheet.columns.unnamed", { letters });
  };
}
