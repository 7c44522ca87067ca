import { useTranslation } from "react-i18next";

import type { OutgoingFile } from "@/src/services/types";

import { useFeedback } from "../providers/FeedbackProvider";
import { useServices } from "../providers/useServices";

export type DeliveryMethod = "save" | "share";

/** Resolves to whether the file was handed over. If it was not, the user has been told why. */
type DeliverFile = (file: OutgoingFile, method: DeliveryMethod) => Promise<boolean>;

/** Returns the function that saves or shares a file. iOS saves through its share sheet. */
export function useDeliverFile(savedMessage: string): DeliverFile {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const { showError, showMessage, showSuccess } = useFeedback();

  return async (file, method) => {
    const outcome =
      method === "save" && fileSharer.saveToDirectory
        ? await fileSharer.saveToDirectory(file)
        : await fileSharer.shareFile(file);
    if (outcome === "saved") showSuccess(savedMessage);
    if (outcome === "cancelled") showMessage(t("errors.saveCancelled"));
    if (outcome === "unavailable") {
      showError({
        title: t("errors.sharingUnavailableTitle"),
        message: t("errors.sharingUnavailableMessage"),
      });
    }
    return outcome === "saved" || outcome === "opened";
  };
}
