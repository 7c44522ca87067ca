import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { useLogbook } from "@/src/shared/store/useLogbook";

const OPTIONAL_PRINTED_FIELDS = [
  "school",
  "course",
  "company",
  "supervisorName",
  "supervisorPosition",
] as const;

/** Names the profile fields that would print blank. Renders nothing if there is none. */
export function BlankProfileBanner(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useLogbook();
  const blankFields = OPTIONAL_PRINTED_FIELDS.filter((field) => profile[field] === "");
  if (blankFields.length === 0) return null;

  const fields = blankFields.map((field) => t(`profile.field.${field}`).toLowerCase()).join(", ");
  return (
    <AlertBanner
      icon="person-circle"
      title={t("report.blankProfile.title")}
      message={t("report.blankProfile.message", { fields })}
      action={{
        label: t("report.blankProfile.action"),
        onPress: () => router.navigate("/profile"),
      }}
    />
  );
}
