import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../atoms/IconButton";
import { TitleBlock } from "../atoms/TitleBlock";
import { closeScreen } from "../navigation";
import { SPACE } from "../theme/tokens";

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** An editor closes; any other screen goes back. */
  exit?: "back" | "close";
  onExit?: () => void;
  /** Icon buttons at the right edge. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  exit = "back",
  onExit = closeScreen,
  children,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={exit === "back" ? "chevron-back" : "close"}
        label={t(`common.${exit}`)}
        onPress={onExit}
      />
      <TitleBlock title={title} subtitle={subtitle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 60, padding: SPACE.xs },
});
