import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ZodType } from "zod";

import { playErrorHaptic } from "../haptics";
import { useFeedback } from "../providers/FeedbackProvider";

interface EditorFormOptions<Input, Output> {
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

interface EditorForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** The props of the editor's `UnsavedChangesGuard`. */
  guardProps: { hasChanges: boolean; isFinished: boolean };
  /** Calls `onValid` with the parsed values, or points out the invalid fields. */
  submitForm: (onValid: (values: Output) => void) => void;
  /** Runs `write` and closes the editor. If it throws, the editor stays open with its input. */
  finishWith: (write: () => void) => void;
}

export function useEditorForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
}: EditorFormOptions<Input, Output>): EditorForm<Input, Output> {
  const { t } = useTranslation();
  const { showMessage, trySave } = useFeedback();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    mode: "onChange",
    resolver: zodResolver(schema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  // Validation is asynchronous, so both presses of a double tap can arrive before the next render.
  const hasWrittenRef = useRef(false);

  function handleInvalid(): void {
    playErrorHaptic();
    showMessage(t("errors.invalidForm"));
  }

  function finishWith(write: () => void): void {
    if (hasWrittenRef.current) return;
    trySave(() => {
      write();
      hasWrittenRef.current = true;
      setIsFinished(true);
    });
  }

  return {
    form,
    guardProps: { hasChanges: isDirty, isFinished },
    submitForm: (onValid) => void form.handleSubmit(onValid, handleInvalid)(),
    finishWith,
  };
}
