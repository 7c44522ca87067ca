import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GroupHeading } from "../atoms/GroupHeading";
import { SPACE } from "../theme/tokens";

interface GroupProps {
  title: string;
  value?: string;
  children: ReactNode;
}

/** A `GroupHeading` with the content that it names. */
export function Group({ title, value, children }: GroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <GroupHeading title={title} value={value} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm, marginTop: SPACE.xs } });
