import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";
import { useIsOnboarded } from "../store/useLogbook";

/** Shown for an unknown route, and by any screen whose route parameters are invalid. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useIsOnboarded() ? "/" : "/onboarding";
  return (
    <Screen>
      <ScrollContent>
        <EmptyView
          subject="note"
          icon="help"
          tone="warning"
          title={t("errors.notFoundTitle")}
          message={t("errors.notFoundMessage")}
          action={{ label: t("errors.goHome"), onPress: () => router.dismissTo(homePath) }}
        />
      </ScrollContent>
    </Screen>
  );
}
