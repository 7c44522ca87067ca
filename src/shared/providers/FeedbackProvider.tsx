import { createContext, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordLimitError } from "@/src/domain/limits";

import { ErrorDialog, type ErrorNotice } from "../components/ErrorDialog";
import {
  MessageSnackbar,
  type MessageEdge,
  type SnackbarMessage,
} from "../components/MessageSnackbar";
import { OverlayHost } from "../components/Overlay";
import { playErrorHaptic, playSuccessHaptic } from "../haptics";
import { useRequiredContext } from "../hooks/useRequiredContext";
import type { Undo } from "../store/types";

interface Feedback {
  /** Shows a snackbar. */
  showMessage: (text: string) => void;
  /** Like `showMessage`, but keeps the Undo of the snackbar that it replaces. */
  updateMessage: (text: string) => void;
  hideMessage: () => void;
  setMessageEdge: (edge: MessageEdge) => void;
  /** Confirms a write with a haptic and a snackbar, which offers `undo` if it is given. */
  showSuccess: (text: string, undo?: Undo) => void;
  /** Shows a dialog, so that a failure cannot be missed. */
  showError: (notice: ErrorNotice) => void;
  /** Runs store actions and what follows their success. A throw stops `save` and shows an error. */
  trySave: (save: () => void) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

interface FeedbackProviderProps {
  children: ReactNode;
}

export function FeedbackProvider({ children }: FeedbackProviderProps): ReactNode {
  const { t } = useTranslation();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [messageEdge, setMessageEdge] = useState<MessageEdge>("bottom");
  // A queue, so that a background failure cannot replace the error that is being read.
  const [[errorNotice], setErrorQueue] = useState<ErrorNotice[]>([]);

  function showMessage(text: string, onUndo?: () => void): void {
    setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, onUndo }));
  }

  function updateMessage(text: string): void {
    setMessage((previous) => ({ ...previous, id: (previous?.id ?? 0) + 1, text }));
  }

  function hideMessage(): void {
    setMessage(null);
  }

  function showError(notice: ErrorNotice): void {
    playErrorHaptic();
    setErrorQueue((queue) =>
      queue.some(({ title }) => title === notice.title) ? queue : [...queue, notice],
    );
  }

  function showSaveError(error: unknown): void {
    const title = t("errors.saveTitle");
    if (error instanceof RecordLimitError) {
      showError({ title, message: t(`errors.limit.${error.collection}`) });
    } else {
      showError({ title, message: t("errors.saveMessage"), cause: error });
    }
  }

  function trySave(save: () => void): void {
    try {
      save();
    } catch (error) {
      showSaveError(error);
    }
  }

  function showSuccess(text: string, undo?: Undo): void {
    playSuccessHaptic();
    showMessage(text, undo && (() => trySave(undo)));
  }

  return (
    <FeedbackContext
      value={{
        showMessage,
        updateMessage,
        hideMessage,
        setMessageEdge,
        showSuccess,
        showError,
        trySave,
      }}
    >
      {/* Sheets and dialogs render in this host: inside the context, and above the snackbar. */}
      <OverlayHost>
        {children}
        {message && (
          <MessageSnackbar
            key={message.id}
            message={message}
            edge={messageEdge}
            onDismiss={hideMessage}
          />
        )}
        {errorNotice && (
          <ErrorDialog
            notice={errorNotice}
            onDismiss={() => setErrorQueue((queue) => queue.slice(1))}
          />
        )}
      </OverlayHost>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, "FeedbackContext");
}
