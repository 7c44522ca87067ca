import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toExcerpt } from "@/src/domain/spreadsheet/excerpt";
import type { SheetRow } from "@/src/domain/spreadsheet/parseCsv";
import type { RowProblem } from "@/src/domain/spreadsheet/readRow";
import { isBlankCell } from "@/src/domain/spreadsheet/timeCell";
import { AppText } from "@/src/shared/atoms/AppText";
import { SPACE } from "@/src/shared/theme/tokens";

import { useDescribeRowProblem } from "../hooks/useDescribeRowProblem";

const MAX_EXCERPT_LENGTH = 120;

interface OmittedRowProps {
  row: SheetRow;
  /** Undefined for a row that has no day in it. */
  problem?: RowProblem;
}

/** A row of the sheet that will not be imported: its number, its cause and its cells. */
export function OmittedRow({ row, problem }: OmittedRowProps): ReactNode {
  const { t } = useTranslation();
  const describeProblem = useDescribeRowProblem();
  const cellsText = row.cells.filter((cell) => !isBlankCell(cell)).join(" · ");
  return (
    <View accessible style={styles.row}>
      <AppText weight="semibold">
        {t("spreadsheet.row.title", { rowNumber: row.rowNumber })}
      </AppText>
      {problem && (
        <AppText variant="caption" weight="medium" color="statusError">
          {describeProblem(problem)}
        </AppText>
      )}
      <AppText variant="caption" color="foregroundMuted">
        {toExcerpt(cellsText, MAX_EXCERPT_LENGTH)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
