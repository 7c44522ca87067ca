import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { ReviewBanner } from "@/src/shared/components/ReviewBanner";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { GreetingBar } from "../components/GreetingBar";
import { ProgressCard } from "../components/ProgressCard";
import { QuickLogBar } from "../components/QuickLogBar";
import { RecentDaysCard } from "../components/RecentDaysCard";
import { TodayCard } from "../components/TodayCard";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, profile } = useLogbook();
  const today = useToday();
  const hasHistory = profile.priorHours > 0 || (entries[0]?.date ?? today) < today;
  return (
    <Screen>
      <GreetingBar />
      <ScrollContent>
        <ProgressCard />
        <ReviewBanner entries={entries} />
        <TodayCard />
        {!hasHistory && (
          <MenuSection>
            <MenuRow
              icon="calendar-number-outline"
              title={t("home.alreadyStarted")}
              subtitle={t("home.alreadyStartedHint")}
              onPress={() => router.navigate("/several-days")}
            />
          </MenuSection>
        )}
        <RecentDaysCard />
      </ScrollContent>
      <QuickLogBar />
    </Screen>
  );
}
