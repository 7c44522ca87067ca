export { CelebrationScreen as default } from "@/src/features/celebration/screens/CelebrationScreen";
