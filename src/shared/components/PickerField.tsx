import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../atoms/AppText";
import { FieldFrame } from "../atoms/FieldFrame";
import { Icon, type IconGlyph } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { SPACE } from "../theme/tokens";

// Widens the 36-point clear button to the minimum touch target.
const CLEAR_HIT_SLOP = { left: SPACE.md };

export interface PickerFieldOptions {
  label: string;
  /** Replaces a `label` that is ambiguous without its heading, for screen readers. */
  spokenLabel?: string;
  hint?: string;
  errorText?: string;
  isSuggested?: boolean;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
}

interface PickerFieldProps extends PickerFieldOptions {
  valueText: string | null;
  icon: IconGlyph;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog or a sheet. */
export function PickerField({
  label,
  spokenLabel,
  valueText,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldName = spokenLabel ?? label;
  const shownText = valueText ?? t("common.notSet");
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${fieldName}, ${shownText}`}
        onPress={onPress}
        style={[styles.value, !isClearable && styles.valueWithIcon]}
      >
        <AppText
          weight={valueText ? "semibold" : "regular"}
          color={valueText ? "foreground" : "foregroundMuted"}
          style={styles.text}
        >
          {shownText}
        </AppText>
        {!isClearable && <Icon name={icon} size="sm" color="foregroundMuted" />}
      </Touchable>
      {isClearable && (
        <Touchable
          aria-label={t("common.clearField", { fieldName })}
          hitSlop={CLEAR_HIT_SLOP}
          onPress={onClear}
          style={styles.clear}
        >
          <Icon name="close-circle" color="foregroundMuted" />
        </Touchable>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    paddingLeft: SPACE.md,
  },
  valueWithIcon: { gap: SPACE.xxs, paddingRight: SPACE.md },
  text: { flex: 1 },
  clear: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: SPACE.sm },
});
