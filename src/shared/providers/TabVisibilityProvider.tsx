import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";

import { IsTabHiddenContext } from "../hooks/useVisibleStore";

interface TabVisibilityProviderProps {
  routeName: string;
  children: ReactNode;
}

/**
 * Marks a tab as hidden while another one is selected. Focus would not do, because a tab is visible
 * under a sheet. Nor would `freezeOnBlur`: it can loop on a tab switch.
 */
export function TabVisibilityProvider({
  routeName,
  children,
}: TabVisibilityProviderProps): ReactNode {
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.name !== routeName);
  return <IsTabHiddenContext value={isHidden}>{children}</IsTabHiddenContext>;
}
