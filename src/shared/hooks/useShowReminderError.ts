import { useTranslation } from "react-i18next";

import { useFeedback } from "../providers/FeedbackProvider";

export function useShowReminderError(): (cause: unknown) => void {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  return (cause) =>
    showError({ title: t("reminder.failedTitle"), message: t("reminder.failedMessage"), cause });
}
