import type { ReactNode } from "react";

import { Icon, type IconGlyph } from "./Icon";
import { Touchable } from "./Touchable";
import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_TARGET, RADIUS } from "../theme/tokens";

const ICON_COLORS = {
  plain: "foreground",
  muted: "foregroundMuted",
  tonal: "foreground",
  outlined: "foreground",
  primary: "onForeground",
} as const;

interface IconButtonProps {
  icon: IconGlyph;
  /** Spoken by screen readers. */
  label: string;
  kind?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  kind = "plain",
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.plain, styles[kind], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={kind === "muted" ? "md" : "lg"} color={ICON_COLORS[kind]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  plain: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
  },
  muted: { borderRadius: RADIUS.control },
  tonal: { backgroundColor: palette.surfaceInset },
  outlined: {
    width: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outlineControl,
    backgroundColor: palette.surface,
  },
  primary: {
    width: 56,
    minHeight: 56,
    borderRadius: RADIUS.card,
    backgroundColor: palette.foreground,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
