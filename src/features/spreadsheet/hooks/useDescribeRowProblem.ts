import { useTranslation } from "react-i18next";

import type { RowProblem } from "@/src/domain/spreadsheet/readRow";
import { useValidationText } from "@/src/shared/hooks/useValidationText";

/** Returns the function that says why a row cannot be imported. */
export function useDescribeRowProblem(): (problem: RowProblem) => string | undefined {
  const { t } = useTranslation();
  const getValidationText = useValidationText();

  return (problem) => {
    switch (problem.kind) {
      case "invalidEntry":
        return getValidationText(problem.message);
      case "invalidCell":
        return t("spreadsheet.row.invalidCell", {
          value: problem.value,
          field: t(`spreadsheet.field.${problem.field}`),
        });
      case "duplicateDate":
        return t("spreadsheet.row.duplicateDate", { rowNumber: problem.otherRowNumber });
      default:
        return t(`spreadsheet.row.${problem.kind}`);
    }
  };
}
