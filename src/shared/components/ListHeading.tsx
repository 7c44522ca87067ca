import type { ReactNode } from "react";
import { View } from "react-native";

import { GroupHeading } from "../atoms/GroupHeading";
import { createStylesHook } from "../theme/createStylesHook";
import { SPACE } from "../theme/tokens";

interface ListHeadingProps {
  title: string;
  value?: string;
}

/** The opaque, sticky heading of a section in a virtualized list. */
export function ListHeading({ title, value }: ListHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <GroupHeading title={title} value={value} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  heading: {
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    backgroundColor: palette.screenBackground,
  },
}));
