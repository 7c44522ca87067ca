import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { SPACE } from "../theme/tokens";

interface FootnoteProps {
  text: string;
}

/** Explains the card above it. */
export function Footnote({ text }: FootnoteProps): ReactNode {
  return (
    <AppText variant="caption" color="foregroundMuted" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACE.xs } });
