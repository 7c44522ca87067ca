import type { ReactNode } from "react";

import { AppText } from "@/src/shared/atoms/AppText";
import { SplitRow } from "@/src/shared/atoms/SplitRow";

interface CardTitleProps {
  title: string;
  detail?: string;
  /** Takes the position of `detail`. */
  children?: ReactNode;
}

export function CardTitle({ title, detail, children }: CardTitleProps): ReactNode {
  return (
    <SplitRow>
      <AppText weight="bold">{title}</AppText>
      {children ?? (
        <AppText variant="caption" color="foregroundMuted">
          {detail}
        </AppText>
      )}
    </SplitRow>
  );
}
