import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../theme/tokens";

/** Space between the items of a virtualized list, whose measurements do not account for `gap`. */
export function ListGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACE.md } });
