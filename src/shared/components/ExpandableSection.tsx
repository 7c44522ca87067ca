import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../atoms/AppText";
import { Icon } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from "../theme/tokens";

interface ExpandableSectionProps {
  title: string;
  /** True when a field inside has a value. The section then opens by itself. */
  isInUse?: boolean;
  /** Holds the section open. */
  hasError?: boolean;
  children: ReactNode;
}

/** Keeps rarely used fields out of the way. */
export function ExpandableSection({
  title,
  isInUse = false,
  hasError = false,
  children,
}: ExpandableSectionProps): ReactNode {
  const [userChoice, setUserChoice] = useState<boolean | null>(null);
  // Latches, so that clearing the last value does not hide the field that is being edited.
  if ((isInUse && userChoice === null) || (hasError && !userChoice)) setUserChoice(true);
  const isExpanded = userChoice ?? false;

  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setUserChoice(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="label" color="foregroundMuted" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size="sm" color="foregroundMuted" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
    gap: SPACE.sm,
  },
  title: { flexShrink: 1 },
  content: { gap: SPACE.md },
});
