import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { listTimeFields } from "@/src/domain/shift";
import {
  getCell,
  hasSessionColumns,
  type ColumnMapping,
  type ImportField,
} from "@/src/domain/spreadsheet/columnMapping";
import { toExcerpt } from "@/src/domain/spreadsheet/excerpt";
import { isEvidentTime } from "@/src/domain/spreadsheet/timeCell";
import { AppText } from "@/src/shared/atoms/AppText";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { SPACE } from "@/src/shared/theme/tokens";

import { SampleTable } from "./SampleTable";
import type { PickedSheet } from "../hooks/usePickSheet";

const SHOWN_ROW_COUNT = 3;

/** Drops seconds, which the import ignores and a narrow column has no room for. */
function shortenCell(cell: string): string {
  return toExcerpt(cell).replace(/(\d:\d\d):\d\d/, "$1");
}

interface MappedRowsCardProps extends PickedSheet {
  mapping: ColumnMapping;
}

/** The file's first days under the fields that its columns are mapped to. */
export function MappedRowsCard({ fileName, sheet, mapping }: MappedRowsCardProps): ReactNode {
  const { t } = useTranslation();
  const timeFields = listTimeFields(hasSessionColumns(mapping) ? "split" : "straight");
  const fields: ImportField[] = ["date", ...timeFields];
  const startIndex = Math.max(
    0,
    sheet.rows.findIndex(({ cells }) => cells.some(isEvidentTime)),
  );
  const header = fields.map((field) => t(`spreadsheet.field.${field}`));
  const rows = sheet.rows
    .slice(startIndex, startIndex + SHOWN_ROW_COUNT)
    .map((row) =>
      fields.map((field) => shortenCell(getCell(row, mapping, field)) || t("common.noValue")),
    );

  return (
    <SurfaceCard>
      <View style={styles.file}>
        <IconTile icon="document-text-outline" tone="hours" />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {t("spreadsheet.columns.rowCount", { count: sheet.rows.length })}
          </AppText>
        </View>
      </View>
      <SampleTable
        label={[header, ...rows].map((cells) => cells.join(", ")).join(". ")}
        header={header}
        rows={rows}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1 },
});
