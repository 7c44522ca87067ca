import { useEffect, useState } from "react";

import { useForegroundCount } from "@/src/shared/hooks/useForegroundCount";
import { useServices } from "@/src/shared/providers/useServices";

import { listSnapshots, type Snapshot } from "../services/snapshots";

type SnapshotList =
  | { status: "loading" }
  | { status: "loaded"; snapshots: Snapshot[] }
  | { status: "failed"; error: unknown };

export function useSnapshotList(): SnapshotList {
  const { fileStore } = useServices();
  const [list, setList] = useState<SnapshotList>({ status: "loading" });
  // The daily snapshot is replaced in the background, which a file picker also causes on Android.
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    listSnapshots(fileStore).then(
      (snapshots) => setList({ status: "loaded", snapshots }),
      (error: unknown) => setList({ status: "failed", error }),
    );
  }, [fileStore, foregroundCount]);

  return list;
}
