import { useTranslation } from "react-i18next";

import { readSheet, type Sheet, type SheetProblem } from "@/src/domain/spreadsheet/readSheet";
import { pickTextFile } from "@/src/services/pickTextFile";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";

export interface PickedSheet {
  fileName: string;
  sheet: Sheet;
}

interface SheetPicker {
  isBusy: boolean;
  /** Opens the file picker. Shows the cause if the file cannot be imported. */
  pickSheet: () => void;
}

export function usePickSheet(onPicked: (pickedSheet: PickedSheet) => void): SheetPicker {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();

  function showProblem(problem: SheetProblem): void {
    const rowNumber = "rowNumber" in problem ? problem.rowNumber : "";
    showError({
      title: t(`spreadsheet.file.${problem.kind}.title`, { rowNumber }),
      message: t(`spreadsheet.file.${problem.kind}.message`),
    });
  }

  async function readPickedFile(): Promise<void> {
    const pick = await pickTextFile(services);
    if (pick.status === "tooLarge") {
      showError({ title: t("errors.fileTooLargeTitle"), message: t("errors.fileTooLargeMessage") });
    } else if (pick.status === "picked") {
      const result = readSheet(pick);
      if (result.isValid) onPicked({ fileName: pick.name, sheet: result.sheet });
      else showProblem(result.problem);
    }
  }

  function showReadError(cause: unknown): void {
    showError({
      title: t("spreadsheet.file.unreadable.title"),
      message: t("spreadsheet.file.unreadable.message"),
      cause,
    });
  }

  return { isBusy, pickSheet: () => runTask(readPickedFile, showReadError) };
}
