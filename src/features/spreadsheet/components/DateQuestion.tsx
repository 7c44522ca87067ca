import type { ReactNode } from "react";
import { View } from "react-native";

import { toDayjs } from "@/src/domain/dates";
import { findDateSpan, type DateColumn } from "@/src/domain/spreadsheet/inspectDateColumn";
import type { DateAnswers } from "@/src/domain/spreadsheet/resolveDates";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { Group } from "@/src/shared/components/Group";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";

interface DateQuestionProps<Part extends keyof DateAnswers> {
  title: string;
  part: Part;
  options: { value: DateAnswers[Part]; label: string }[];
  column: DateColumn;
  answers: DateAnswers;
  onChange: (answers: DateAnswers) => void;
}

/** Nothing is preselected. Each option shows the first and the last date that it would give. */
export function DateQuestion<Part extends keyof DateAnswers>({
  title,
  part,
  options,
  column,
  answers,
  onChange,
}: DateQuestionProps<Part>): ReactNode {
  const { formatDate } = useFormatter();
  const thisYear = toDayjs(useToday()).year();

  function describeSpan(optionAnswers: DateAnswers): string | undefined {
    const span = findDateSpan(column, { year: thisYear, ...optionAnswers });
    if (!span) return undefined;
    const isYearUnknown = column.missingPart === "year" && optionAnswers.year === undefined;
    const dates = span.from === span.to ? [span.from] : [span.from, span.to];
    return dates
      .map((date) => formatDate(date, isYearUnknown ? "short" : "shortWithYear"))
      .join(" – ");
  }

  return (
    <Group title={title}>
      <View role="radiogroup" aria-label={title}>
        <MenuSection>
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={label}
              role="radio"
              title={label}
              subtitle={describeSpan({ ...answers, [part]: value })}
              isChecked={answers[part] === value}
              onChange={() => onChange({ ...answers, [part]: value })}
            />
          ))}
        </MenuSection>
      </View>
    </Group>
  );
}
