import type { notes as english } from "../en/notes";

export const notes: typeof english = {
  add: "Magdagdag ng note",
  search: "Maghanap sa notes",
  clearSearch: "Burahin ang hinahanap",
  emptyTitle: "Wala pang note",
  emptyMessage: "Isulat ang mga gawain at natutunan mo, at iyon na ang weekly journal mo.",
  noMatchTitle: "Walang nahanap na note",
  noMatchMessage: "Sumubok ng ibang salita o kategorya.",
  showAll: "Ipakita lahat",
  period: {
    upcoming: "Paparating",
    thisWeek: "Ngayong linggo",
    lastWeek: "Nakaraang linggo",
  },
  newTitle: "Bagong note",
  editTitle: "I-edit ang note",
  category: "Kategorya",
  body: "Note",
  date: "Petsa",
  placeholder: {
    task: "Ano ang ginawa mo?",
    learning: "Ano ang natutunan mo?",
    reminder: "Ikaw lang ang makakakita nito. Hindi ito ipi-print.",
  },
  saved: "Na-save ang note",
  delete: "Burahin ang note",
  deleteTitle: "Burahin ang note na ito?",
  deleteMessage: "Hindi magagalaw ang oras sa petsa nito.",
  deleted: "Nabura ang note",
};
