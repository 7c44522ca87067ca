import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DEFAULT_TIMES } from "@/src/domain/defaults";
import { formatDuration } from "@/src/domain/formatFigures";
import { calculateSessionMinutes, type SessionFields } from "@/src/domain/shift";
import type { ShiftErrors } from "@/src/domain/shiftValidation";
import type { Shift, TimeFieldName } from "@/src/domain/types";

import { Group } from "./Group";
import { TimeField } from "./TimeField";
import { ActionButton } from "../atoms/ActionButton";
import { Columns } from "../atoms/Columns";
import { SurfaceCard } from "../atoms/SurfaceCard";
import { useValidationText } from "../hooks/useValidationText";
import { SPACE } from "../theme/tokens";

export interface ShiftInputProps {
  shift: Shift;
  errors: ShiftErrors;
  /** Supplies the starting time of a blank field's picker, and the lunch for a change to split. */
  scheduledShift: Shift;
  suggestedFields?: readonly TimeFieldName[];
  onChange: (shift: Shift) => void;
}

interface SessionTimeFieldsProps extends ShiftInputProps {
  session: SessionFields;
}

export function SessionTimeFields({
  session,
  shift,
  errors,
  scheduledShift,
  suggestedFields = [],
  onChange,
}: SessionTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const sessionName = t(`shift.session.${session.name}`);
  const fields = [
    {
      name: session.inField,
      label: t("shift.timeIn"),
      spokenLabel: t("shift.sessionTimeIn", { session: sessionName }),
    },
    {
      name: session.outField,
      label: t("shift.timeOut"),
      spokenLabel: t("shift.sessionTimeOut", { session: sessionName }),
    },
  ];

  return (
    <Group title={sessionName} value={formatDuration(calculateSessionMinutes(shift, session))}>
      <SurfaceCard style={styles.card}>
        <Columns>
          {fields.map(({ name, ...labels }) => (
            <TimeField
              key={name}
              {...labels}
              value={shift[name]}
              defaultTime={scheduledShift[name] ?? DEFAULT_TIMES[name]}
              errorText={getValidationText(errors[name])}
              isSuggested={suggestedFields.includes(name)}
              hint={suggestedFields.includes(name) ? t("shift.suggested") : undefined}
              onChange={(time) => onChange({ ...shift, [name]: time })}
              onClear={() => onChange({ ...shift, [name]: null })}
            />
          ))}
        </Columns>
        {shift.mode === "straight" && errors.pmOut === "timeOutNotAfterTimeIn" && (
          <ActionButton
            kind="tonal"
            icon="moon-outline"
            label={t("shift.offerNextDay")}
            onPress={() => onChange({ ...shift, endsNextDay: true })}
          />
        )}
      </SurfaceCard>
    </Group>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.md } });
