import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/shared/atoms/AppText";
import { SPACE } from "@/src/shared/theme/tokens";

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="foregroundMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.xs, marginBottom: SPACE.xs } });
