import { createContext, useEffect, useState, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

import { toLocalMoment } from "@/src/domain/dates";
import type { LocalDate, LocalMoment } from "@/src/domain/types";
import type { Clock } from "@/src/services/types";

import { useServices } from "./useServices";
import { useAppStateEffect } from "../hooks/useAppStateEffect";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useVisibleStore } from "../hooks/useVisibleStore";

const MS_PER_MINUTE = 60_000;

interface ClockState {
  now: LocalMoment;
  readNow: () => LocalMoment;
}

const ClockContext = createContext<StoreApi<ClockState> | null>(null);

function createClockStore(clock: Clock): StoreApi<ClockState> {
  return createStore<ClockState>((setState, getState) => ({
    now: toLocalMoment(clock.getNow()),
    readNow() {
      const now = toLocalMoment(clock.getNow());
      const previous = getState().now;
      if (now.date !== previous.date || now.time !== previous.time) setState({ now });
      return now;
    },
  }));
}

interface ClockProviderProps {
  children: ReactNode;
}

/** Reads the clock at the start of each minute and on each return to the foreground. */
export function ClockProvider({ children }: ClockProviderProps): ReactNode {
  const { clock } = useServices();
  const [store] = useState(() => createClockStore(clock));

  useAppStateEffect("active", () => store.getState().readNow());
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      store.getState().readNow();
      timeoutId = setTimeout(
        handleTick,
        MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE),
      );
    }
    handleTick();
    return () => clearTimeout(timeoutId);
  }, [clock, store]);

  return <ClockContext value={store}>{children}</ClockContext>;
}

/** Re-renders only when the selected value changes, so `selectValue` must not build an object. */
export function useNow<Value>(selectValue: (now: LocalMoment) => Value): Value {
  return useVisibleStore(useRequiredContext(ClockContext, "ClockContext"), ({ now }) =>
    selectValue(now),
  );
}

export function useToday(): LocalDate {
  return useNow((now) => now.date);
}

/** Returns the function that a press handler calls to read the clock at the time of the press. */
export function useReadNow(): () => LocalMoment {
  return useStore(useRequiredContext(ClockContext, "ClockContext"), (state) => state.readNow);
}
