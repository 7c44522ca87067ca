import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { addMonths, getMonth, toDayjs } from "@/src/domain/dates";
import { needsAnswer, type DateColumn } from "@/src/domain/spreadsheet/inspectDateColumn";
import type { DateAnswers } from "@/src/domain/spreadsheet/resolveDates";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { AppText } from "@/src/shared/atoms/AppText";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { SPACE } from "@/src/shared/theme/tokens";

import { DateQuestion } from "./DateQuestion";

const YEAR_OPTION_COUNT = 3;
const MONTH_OPTION_COUNT = 18;

interface DatesStepProps {
  column: DateColumn;
  answers: DateAnswers;
  onChange: (answers: DateAnswers) => void;
  onContinue: () => void;
}

export function DatesStep({ onContinue, ...questionProps }: DatesStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const today = useToday();
  const { column, answers } = questionProps;
  const { orders, missingPart, example } = column;
  const years = Array.from(
    { length: YEAR_OPTION_COUNT },
    (_, index) => toDayjs(today).year() - index,
  );
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    addMonths(getMonth(today), -index),
  );

  return (
    <>
      <ScrollContent>
        <SurfaceCard style={styles.example}>
          <IconTile icon="calendar-outline" tone="warning" />
          <AppText variant="statValue" align="center">
            {t("spreadsheet.dates.example", { example })}
          </AppText>
          <AppText variant="caption" color="foregroundMuted" align="center">
            {t(`spreadsheet.dates.cause.${missingPart ?? "order"}`)}
          </AppText>
        </SurfaceCard>
        {orders.length > 1 && (
          <DateQuestion
            {...questionProps}
            title={t("spreadsheet.dates.question.order")}
            part="order"
            options={orders.map((value) => ({ value, label: t(`spreadsheet.dates.${value}`) }))}
          />
        )}
        {missingPart === "year" && (
          <DateQuestion
            {...questionProps}
            title={t("spreadsheet.dates.question.year")}
            part="year"
            options={years.map((value) => ({ value, label: String(value) }))}
          />
        )}
        {missingPart === "month" && (
          <DateQuestion
            {...questionProps}
            title={t("spreadsheet.dates.question.month")}
            part="month"
            options={months.map((value) => ({ value, label: formatMonth(value) }))}
          />
        )}
      </ScrollContent>
      <BottomActionBar>
        <ActionButton
          label={t("spreadsheet.import.continue")}
          isDisabled={needsAnswer(column, answers)}
          onPress={onContinue}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({ example: { alignItems: "center", gap: SPACE.sm } });
