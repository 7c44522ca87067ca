import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/src/shared/components/EmptyView";
import { ErrorDetails } from "@/src/shared/components/ErrorDetails";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { useAnnouncement } from "@/src/shared/hooks/useAnnouncement";

interface PreviewFailureProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

export function PreviewFailure({ title, message, error, onRetry }: PreviewFailureProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <ScrollContent>
      <EmptyView
        subject="table"
        icon="alert"
        tone="error"
        title={title}
        message={message}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
      <ErrorDetails error={error} />
    </ScrollContent>
  );
}
