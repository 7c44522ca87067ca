import type { ReactNode } from "react";
import { View } from "react-native";

import { alignSessionsToSchedule } from "@/src/domain/credit";
import { listSessionIntervals } from "@/src/domain/shift";
import type { WorkEntry } from "@/src/domain/types";

import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS } from "../theme/tokens";

const MARGIN_MINUTES = 90;

interface SessionTimelineProps {
  entry: WorkEntry;
}

/** Draws the sessions on a track that spans the scheduled shift, so that days line up. */
export function SessionTimeline({ entry }: SessionTimelineProps): ReactNode {
  const styles = useStyles();
  const sessions = alignSessionsToSchedule(entry);
  const bounds = [
    ...listSessionIntervals(entry.scheduledShift).flatMap(({ start, end }) => [
      start - MARGIN_MINUTES,
      end + MARGIN_MINUTES,
    ]),
    ...sessions.flatMap(({ start, end }) => [start, end]),
  ];
  const trackStart = Math.min(...bounds);
  const percentPerMinute = 100 / (Math.max(...bounds) - trackStart);

  return (
    <View style={styles.track}>
      {sessions.map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.session,
            {
              left: `${(start - trackStart) * percentPerMinute}%`,
              width: `${(end - start) * percentPerMinute}%`,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.surfaceInset },
  session: {
    position: "absolute",
    height: "100%",
    minWidth: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hours,
  },
}));
