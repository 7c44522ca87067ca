import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  assignColumn,
  findMappingProblem,
  hasSessionColumns,
  MAIN_FIELDS,
  OPTIONAL_FIELDS,
  type ColumnMapping,
  type ImportField,
} from "@/src/domain/spreadsheet/columnMapping";
import { toExcerpt } from "@/src/domain/spreadsheet/excerpt";
import { listUnmappedTimeColumns } from "@/src/domain/spreadsheet/suggestMapping";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { FieldError } from "@/src/shared/atoms/FieldError";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { ExpandableSection } from "@/src/shared/components/ExpandableSection";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { OptionSheet } from "@/src/shared/components/OptionSheet";
import { ScrollContent } from "@/src/shared/components/ScrollContent";

import { MappedRowsCard } from "./MappedRowsCard";
import { useGetColumnName } from "../hooks/useGetColumnName";
import type { PickedSheet } from "../hooks/usePickSheet";

const COMMON_FIELDS: ImportField[] = ["remark", "hours", "breakMinutes"];
const RARE_FIELDS = OPTIONAL_FIELDS.filter((field) => !COMMON_FIELDS.includes(field));

interface ColumnsStepProps extends PickedSheet {
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

export function ColumnsStep({
  fileName,
  sheet,
  mapping,
  onChange,
  onContinue,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useGetColumnName();
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const problem = findMappingProblem(mapping);
  const unmappedTimeColumns = listUnmappedTimeColumns(sheet, mapping);
  const countsLunchAsWork = !hasSessionColumns(mapping) && mapping.breakMinutes === undefined;

  function renderFieldRow(field: ImportField): ReactNode {
    const column = sheet.columns.find(({ index }) => index === mapping[field]);
    return (
      <MenuRow
        key={field}
        title={t(`spreadsheet.field.${field}`)}
        subtitle={field === "hours" ? t("spreadsheet.columns.hoursHint") : undefined}
        value={column ? getColumnName(column) : t("spreadsheet.columns.none")}
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <MappedRowsCard fileName={fileName} sheet={sheet} mapping={mapping} />
        {!problem && unmappedTimeColumns.length > 0 && (
          <AlertBanner
            title={t("spreadsheet.columns.unmappedTimes")}
            message={unmappedTimeColumns.map(getColumnName).join(", ")}
          />
        )}
        {!problem && countsLunchAsWork && (
          <AlertBanner
            title={t("spreadsheet.columns.noLunchTitle")}
            message={t("spreadsheet.columns.noLunchMessage")}
          />
        )}
        <MenuSection title={t("spreadsheet.columns.main")}>
          {MAIN_FIELDS.map(renderFieldRow)}
        </MenuSection>
        <MenuSection title={t("spreadsheet.columns.optional")}>
          {COMMON_FIELDS.map(renderFieldRow)}
        </MenuSection>
        <ExpandableSection
          title={t("spreadsheet.columns.more")}
          isInUse={RARE_FIELDS.some((field) => mapping[field] !== undefined)}
        >
          <MenuSection>{RARE_FIELDS.map(renderFieldRow)}</MenuSection>
        </ExpandableSection>
      </ScrollContent>
      <BottomActionBar>
        <FieldError text={problem ? t(`spreadsheet.columns.${problem}`) : undefined} />
        <ActionButton
          label={t("spreadsheet.import.continue")}
          isDisabled={problem !== null}
          onPress={onContinue}
        />
      </BottomActionBar>
      {editedField && (
        <OptionSheet<number | null>
          title={t("spreadsheet.columns.question", {
            field: t(`spreadsheet.field.${editedField}`),
          })}
          options={[
            { value: null, label: t("spreadsheet.columns.none") },
            ...sheet.columns.map((column) => ({
              value: column.index,
              label: getColumnName(column),
              description: toExcerpt(column.values.slice(0, 3).join(" · ")),
            })),
          ]}
          value={mapping[editedField] ?? null}
          onChange={(columnIndex) => onChange(assignColumn(mapping, editedField, columnIndex))}
          onClosed={() => setEditedField(null)}
        />
      )}
    </>
  );
}
