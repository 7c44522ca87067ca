import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateRange } from "@/src/domain/types";

import { DateField } from "./DateField";
import { Columns } from "../atoms/Columns";

interface DateRangeFieldsProps {
  range: DateRange;
  /** Always receives `from` ≤ `to`: a bound that crosses the other one moves it too. */
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns>
      <DateField
        label={t("pickers.from")}
        value={range.from}
        range={range}
        onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label={t("pickers.to")}
        value={range.to}
        range={range}
        onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
      />
    </Columns>
  );
}
