import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useRequiredContext } from "../hooks/useRequiredContext";

type OverlayStack = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack | null>(null);

interface OverlayProps {
  children: ReactNode;
}

/** Draws each `Overlay` inside it above its children. Screen readers reach only the top layer. */
export function OverlayHost({ children }: OverlayProps): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.layer}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** A modal layer. Its children see the contexts of the nearest `OverlayHost`, not of their parent. */
export function Overlay({ children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useRequiredContext(
    OverlayStackContext,
    "OverlayStackContext",
  );

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <Portal>
      <View
        aria-hidden={overlayIds.slice(0, -1).includes(overlayId)}
        collapsable={false}
        style={styles.layer}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
