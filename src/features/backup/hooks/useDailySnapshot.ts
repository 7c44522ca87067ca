import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { toLocalMoment } from "@/src/domain/dates";
import { useAppStateEffect } from "@/src/shared/hooks/useAppStateEffect";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { listSnapshots, takeSnapshot } from "../services/snapshots";

// Keeps the work out of the way of the first screen and the first tap.
const SNAPSHOT_DELAY_MS = 5000;

/**
 * Takes the day's automatic copy soon after the day's first use, and renews it when the app leaves
 * the foreground with changes, so that the copy holds the latest hours.
 */
export function useDailySnapshot(): void {
  const { t } = useTranslation();
  const services = useServices();
  const logbook = useLogbook();
  const today = useToday();
  const { showError } = useFeedback();
  const { runTask } = useAsyncTask();
  const copiedLogbookRef = useRef(logbook);

  async function isSnapshotCurrent(): Promise<boolean> {
    if (copiedLogbookRef.current !== logbook) return false;
    const snapshots = await listSnapshots(services.fileStore);
    return snapshots.some(
      ({ reason, takenAt }) => reason === "daily" && toLocalMoment(takenAt).date === today,
    );
  }

  function updateSnapshot(): void {
    runTask(
      async () => {
        if (await isSnapshotCurrent()) return;
        await takeSnapshot(services, logbook, "daily");
        copiedLogbookRef.current = logbook;
      },
      (cause) =>
        showError({
          title: t("backup.dailyFailedTitle"),
          message: t("backup.dailyFailedMessage"),
          cause,
        }),
    );
  }

  const handleDelayElapsed = useEffectEvent(updateSnapshot);
  useAppStateEffect("background", updateSnapshot);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleDelayElapsed(), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [today]);
}
