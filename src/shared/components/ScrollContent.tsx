import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import { SPACE } from "../theme/tokens";

interface ScrollContentProps {
  children: ReactNode;
}

/** The body of a screen without text fields. It takes focus, so that a keyboard can scroll it. */
export function ScrollContent({ children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[useContentStyle(), { gap: SPACE.md }]}>
      {children}
    </ScrollView>
  );
}
