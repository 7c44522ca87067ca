import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { toInstant, toLocalMoment } from "@/src/domain/dates";
import { planReminders } from "@/src/domain/reminderPlan";
import { useForegroundCount } from "@/src/shared/hooks/useForegroundCount";
import { useShowReminderError } from "@/src/shared/hooks/useShowReminderError";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { reconcileNotifications } from "../services/reconcileNotifications";

/** Reconciles the scheduler with the saved data on launch, on foreground and after every write. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const services = useServices();
  const showReminderError = useShowReminderError();
  const foregroundCount = useForegroundCount();
  // Runs are chained, so that an older plan can never finish after a newer one.
  const lastRunRef = useRef(Promise.resolve());
  const hasReportedFailureRef = useRef(false);

  const reportFailure = useEffectEvent((cause: unknown) => {
    if (!hasReportedFailureRef.current) showReminderError(cause);
    hasReportedFailureRef.current = true;
  });

  useEffect(() => {
    function syncReminders(): Promise<void> {
      const planned = planReminders(logbook, toLocalMoment(services.clock.getNow())).map(
        ({ kind, date, triggerAt }) => ({
          id: `${kind}-${date}`,
          date,
          triggerAt: toInstant(triggerAt),
          title: t(`reminder.${kind}.title`),
          body: t(`reminder.${kind}.body`),
        }),
      );
      return reconcileNotifications(services, planned);
    }
    lastRunRef.current = lastRunRef.current
      .then(syncReminders)
      .catch((error) => reportFailure(error));
  }, [logbook, services, t, foregroundCount]);
}
