import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { getRowLabel, RowLayout, type RowContent } from "./RowLayout";
import { Icon } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { usePalette } from "../theme/usePalette";

interface MenuRowProps extends RowContent {
  isBusy?: boolean;
  onPress: () => void;
}

export function MenuRow({ isBusy = false, onPress, ...content }: MenuRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={getRowLabel(content)}
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={onPress}
    >
      <RowLayout {...content}>
        {isBusy ? (
          <ActivityIndicator color={palette.foregroundMuted} aria-hidden />
        ) : (
          <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
        )}
      </RowLayout>
    </Touchable>
  );
}
