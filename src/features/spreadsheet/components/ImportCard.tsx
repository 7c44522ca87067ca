import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAIN_FIELDS } from "@/src/domain/spreadsheet/columnMapping";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { AppText } from "@/src/shared/atoms/AppText";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { Group } from "@/src/shared/components/Group";

import { SampleTable } from "./SampleTable";
import { usePickSheet, type PickedSheet } from "../hooks/usePickSheet";

const EXAMPLE_ROWS = [
  ["Jan 11", "8:00", "12:00", "1:00", "5:00"],
  ["Jan 12", "7:55", "12:05", "1:00", "5:30"],
  ["Jan 13", "8:10", "12:00", "-", "-"],
];

interface ImportCardProps {
  onPicked: (pickedSheet: PickedSheet) => void;
}

export function ImportCard({ onPicked }: ImportCardProps): ReactNode {
  const { t } = useTranslation();
  const { isBusy, pickSheet } = usePickSheet(onPicked);
  return (
    <Group title={t("spreadsheet.import.title")}>
      <SurfaceCard>
        <View>
          <AppText variant="title">{t("spreadsheet.import.heading")}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {t("spreadsheet.import.hint")}
          </AppText>
        </View>
        <SampleTable
          label={t("spreadsheet.import.example")}
          header={MAIN_FIELDS.map((field) => t(`spreadsheet.field.${field}`))}
          rows={EXAMPLE_ROWS}
        />
        <ActionButton
          icon="folder-open-outline"
          label={t("spreadsheet.import.pickFile")}
          isBusy={isBusy}
          onPress={pickSheet}
        />
      </SurfaceCard>
    </Group>
  );
}
