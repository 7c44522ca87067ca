export { NoteEditorScreen as default } from "@/src/features/notes/screens/NoteEditorScreen";
