import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/src/shared/components/TabBar";
import { TabVisibilityProvider } from "@/src/shared/providers/TabVisibilityProvider";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabVisibilityProvider routeName={route.name}>{children}</TabVisibilityProvider>
      )}
    />
  );
}
