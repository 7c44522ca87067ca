import { useTranslation } from "react-i18next";

import { toLocalMoment } from "@/src/domain/dates";

import { useFormatter } from "../providers/LocaleProvider";
import { useLogbook } from "../store/useLogbook";

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { lastBackupAt } = useLogbook().settings;
  const { formatDate } = useFormatter();
  if (lastBackupAt === null) return t("backup.never");
  return t("backup.last", { date: formatDate(toLocalMoment(lastBackupAt).date, "long") });
}
