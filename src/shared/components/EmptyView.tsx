import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration, type IllustrationSubject } from "./Illustration";
import { ActionButton } from "../atoms/ActionButton";
import { AppText } from "../atoms/AppText";
import type { IconGlyph } from "../atoms/Icon";
import type { Tone } from "../theme/colors";
import { SPACE } from "../theme/tokens";

interface EmptyViewProps {
  subject: IllustrationSubject;
  /** Drawn in the badge of the illustration. */
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for a screen's content, centred in the spare height. */
export function EmptyView({
  subject,
  icon,
  tone = "hours",
  title,
  message,
  action,
}: EmptyViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration subject={subject} icon={icon} tone={tone} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" align="center">
        {message}
      </AppText>
      {action && (
        <ActionButton label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
