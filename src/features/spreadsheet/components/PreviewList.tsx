import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";

import type { SheetRow } from "@/src/domain/spreadsheet/parseCsv";
import type { LoggedDateAction, PlannedDay } from "@/src/domain/spreadsheet/planImport";
import type { RowProblem } from "@/src/domain/spreadsheet/readRow";
import { ListGap } from "@/src/shared/atoms/ListGap";
import { ListHeading } from "@/src/shared/components/ListHeading";
import { ListRowFrame } from "@/src/shared/components/ListRowFrame";
import { useContentStyle } from "@/src/shared/hooks/useContentStyle";
import { LIST_WINDOW } from "@/src/shared/theme/tokens";

import { OmittedRow } from "./OmittedRow";
import { PlannedDayRow } from "./PlannedDayRow";

type PreviewItem = PlannedDay | { row: SheetRow; problem?: RowProblem };

interface PreviewSection {
  key: "unreadable" | "new" | LoggedDateAction | "skipped";
  data: PreviewItem[];
}

interface PreviewListProps {
  header: ReactElement;
  /** An empty section is not shown. */
  sections: PreviewSection[];
}

export function PreviewList({ header, sections }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <SectionList
      {...LIST_WINDOW}
      // No row is a control, so a keyboard can scroll the list only if the list itself takes focus.
      tabIndex={0}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => ("draft" in item ? item.draft.date : String(item.row.rowNumber))}
      stickySectionHeadersEnabled
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <ListHeading
          title={t(`spreadsheet.preview.section.${section.key}`)}
          value={String(section.data.length)}
        />
      )}
      renderSectionFooter={() => <ListGap />}
      renderItem={({ item, index, section }) => (
        <ListRowFrame index={index} rowCount={section.data.length}>
          {"draft" in item ? (
            <PlannedDayRow day={item} isKept={section.key === "keep"} />
          ) : (
            <OmittedRow {...item} />
          )}
        </ListRowFrame>
      )}
    />
  );
}
