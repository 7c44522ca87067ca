import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "./EmptyView";
import { ErrorDetails } from "./ErrorDetails";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

/** Replaces the routes when one of them throws while rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t("common.retry"), onPress: () => void retry() };
  return (
    <Screen>
      <ScrollContent>
        <EmptyView
          title={t("errors.crashTitle")}
          message={t("errors.crashMessage")}
          action={retryAction}
          subject="note"
          icon="alert"
          tone="error"
        />
        <ErrorDetails error={error} />
      </ScrollContent>
    </Screen>
  );
}
