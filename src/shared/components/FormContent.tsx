import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useContentStyle } from "../hooks/useContentStyle";
import { SPACE } from "../theme/tokens";

// The height of `BottomActionBar`, plus room for the message under a field.
const KEYBOARD_CLEARANCE = 128;

interface FormContentProps {
  children: ReactNode;
}

/** The body of a screen with text fields. It scrolls the focused field clear of the keyboard. */
export function FormContent({ children }: FormContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), { gap: SPACE.md }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
