import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../theme/tokens";

interface PinnedContentProps {
  children: ReactNode;
}

/** A summary card or filters that stay under the title while the rest of the screen scrolls. */
export function PinnedContent({ children }: PinnedContentProps): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
