import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Hakbang {{step}} sa {{stepCount}}",
  welcomeTitle: "Bawat oras ng OJT,\nbilang.",
  welcomeMessage:
    "Mag-log sa isang tap, alamin kung kailan ka matatapos, at i-print ang DTR mo. Hindi kailangan ng account.",
  name: "Pangalan mo",
  continue: "Magpatuloy",
  restore: "I-restore mula sa backup",
  scheduleTitle: "Karaniwang araw mo",
  scheduleMessage: "Ito ang unang ilalagay sa bawat bagong araw.",
  forecast_one: "Sa {{daily}} kada araw, {{count}} araw ang {{hours}} h.",
  forecast_other: "Sa {{daily}} kada araw, {{count}} araw ang {{hours}} h.",
  start: "Magsimula",
};
