export { CreditRulesScreen as default } from "@/src/features/settings/screens/CreditRulesScreen";
