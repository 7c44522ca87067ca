import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface TitleBlockProps {
  title: string;
  subtitle?: string;
}

/** The title of a screen or a sheet. It fills the spare width of its row. */
export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="title" numberOfLines={2} isScaleCapped>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color="foregroundMuted" isScaleCapped>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1 } });
