import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/src/shared/components/TabBar";

export default function TabsLayout(): ReactNode {
  // `freezeOnBlur` suspends a hidden tab, so that it does not render when data or the clock changes.
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
