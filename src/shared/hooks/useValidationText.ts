import { useTranslation } from "react-i18next";

import { isValidationCode } from "@/src/domain/validationCodes";

/** Returns a function that translates a validator's or a schema's message for display. */
export function useValidationText(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (message) => {
    if (message === undefined) return undefined;
    return isValidationCode(message) ? t(`validation.${message}`) : t("validation.valueInvalid");
  };
}
