import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppRoot } from "./src/AppRoot";
import { createNativeServices } from "./src/services/native/createNativeServices";
import { registerPressHandlers } from "./src/services/native/notificationPresses";

// AppShell hides the splash screen once the data is ready.
void preventAutoHideAsync();

// Created outside React: Android can run this file for a notification without mounting the root
// component, and mounts it again in the same JavaScript runtime when it recreates the activity.
const services = createNativeServices(registerPressHandlers());

registerRootComponent(() => <AppRoot createServices={() => services} />);
