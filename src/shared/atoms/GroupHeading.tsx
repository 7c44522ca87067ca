import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from "../theme/tokens";

interface GroupHeadingProps {
  title: string;
  /** A figure at the right edge, such as the group's total. */
  value?: string;
  /** Makes the heading a button that adds to the group, marked "+" instead of "•". */
  addAction?: { label: string; onPress: () => void };
}

export function GroupHeading({ title, value, addAction }: GroupHeadingProps): ReactNode {
  const heading = (
    <AppText
      role="heading"
      aria-label={value ? `${title}, ${value}` : title}
      variant="overline"
      color="foregroundMuted"
      style={styles.title}
    >
      {`${addAction ? "+" : "•"}  ${title}`}
    </AppText>
  );

  if (addAction) {
    return (
      <Touchable
        aria-label={addAction.label}
        onPress={addAction.onPress}
        style={[styles.row, styles.button]}
      >
        {heading}
        <AppText variant="label" isScaleCapped>
          {addAction.label}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {heading}
      {value !== undefined && (
        <AppText aria-hidden variant="label" weight="bold" isTabular>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  button: { minHeight: MIN_TOUCH_TARGET, borderRadius: RADIUS.tile },
  title: { flex: 1, letterSpacing: 0.9, textTransform: "uppercase" },
});
