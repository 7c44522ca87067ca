import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import { SPACE } from "../theme/tokens";

interface ScrollContentProps {
  children: ReactNode;
}

/** The body of a screen without text fields. */
export function ScrollContent({ children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={[useContentStyle(), { gap: SPACE.md }]}>
      {children}
    </ScrollView>
  );
}
