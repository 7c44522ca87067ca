import { useTranslation } from "react-i18next";

import type { BackupProblem } from "@/src/domain/backup/parseBackup";
import { useValidationText } from "@/src/shared/hooks/useValidationText";

/** Returns the function that says why a file was refused. */
export function useDescribeBackupProblem(): (problem: BackupProblem) => string {
  const { t } = useTranslation();
  const getValidationText = useValidationText();

  function describeLocation([part, index, ...fieldPath]: PropertyKey[]): string {
    const isRecordList = part === "entries" || part === "notes";
    if (!isRecordList) return [part, index, ...fieldPath].join(" › ");
    return [t(`backup.invalid.record.${part}`, { position: Number(index) + 1 }), ...fieldPath].join(
      " › ",
    );
  }

  return (problem) => {
    const cause =
      problem.kind === "invalidValue"
        ? `${describeLocation(problem.path)}: ${getValidationText(problem.message)}.`
        : t(`backup.invalid.${problem.kind}`, { value: "value" in problem ? problem.value : "" });
    return `${cause} ${t("backup.invalid.unchanged")}`;
  };
}
