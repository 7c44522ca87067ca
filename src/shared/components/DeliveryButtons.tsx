import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../atoms/ActionButton";
import { ButtonRow } from "../atoms/ButtonRow";
import type { DeliveryMethod } from "../hooks/useDeliverFile";
import { useServices } from "../providers/useServices";

interface DeliveryButtonsProps {
  shareLabel: string;
  shareKind: "primary" | "outlined";
  isBusy: boolean;
  onDeliver: (method: DeliveryMethod) => void;
}

/** Share, and beside it "Save to folder" on a phone that has a directory picker. */
export function DeliveryButtons({
  shareLabel,
  shareKind,
  isBusy,
  onDeliver,
}: DeliveryButtonsProps): ReactNode {
  const { t } = useTranslation();
  const canSave = useServices().fileSharer.saveToDirectory !== null;
  return (
    <ButtonRow>
      {canSave && (
        <ActionButton
          kind="outlined"
          grow={1}
          icon="download-outline"
          label={t("common.saveToDirectory")}
          isDisabled={isBusy}
          onPress={() => onDeliver("save")}
        />
      )}
      <ActionButton
        label={shareLabel}
        kind={shareKind}
        icon="share-outline"
        grow={1}
        isBusy={isBusy}
        onPress={() => onDeliver("share")}
      />
    </ButtonRow>
  );
}
