import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../atoms/AppText";
import { describeError } from "../describeError";
import { ExpandableSection } from "./ExpandableSection";

interface ErrorDetailsProps {
  error: unknown;
}

/** The technical message of an error, collapsed, for a user who reports the problem. */
export function ErrorDetails({ error }: ErrorDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExpandableSection title={t("errors.details")}>
      <AppText selectable variant="caption" color="foregroundMuted" numberOfLines={12}>
        {describeError(error)}
      </AppText>
    </ExpandableSection>
  );
}
