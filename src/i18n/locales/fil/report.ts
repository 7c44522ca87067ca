import type { report as english } from "../en/report";

export const report: typeof english = {
  title: "Report",
  group: { style: "Estilo", dates: "Mga petsa", page: "Pahina" },
  style: {
    table: { name: "Table", description: "Isang row kada araw" },
    detailed: { name: "Detalyado", description: "Kasama ang remarks mo" },
    form48: { name: "Form 48", description: "DTR ng Civil Service" },
    journal: { name: "Journal", description: "Lingguhan, may notes" },
  },
  rangeKind: { all: "Lahat", month: "Buwan", week: "Linggo", custom: "Iba pa" },
  credited: "nabilang",
  paperSize: "Laki ng papel",
  paper: {
    a4: { name: "A4", description: "210 × 297 mm" },
    letter: { name: "Letter", description: "8.5 × 11 in · short bond" },
    long: { name: "Long", description: "8.5 × 13 in · long bond" },
    legal: { name: "Legal", description: "8.5 × 14 in" },
  },
  signatureLines: "Mga linya ng pirma",
  signatureLinesHint: "Ikaw at ang supervisor mo",
  form48SignatureHint: "Laging kasama sa Form 48",
  journalHint: "Kasama ang notes na Gawain at Natutunan. Pribado ang mga Paalala.",
  blankProfile: {
    title: "May blangko sa profile mo",
    message: "Wala sa report: {{fields}}",
    action: "Punan",
  },
  noLogs: {
    title: "Wala pang maire-report",
    message: "Mag-log ng isang araw, at gagawin itong PDF ng Sanay na handa nang pirmahan.",
    action: "I-log ang araw na ito",
  },
  emptyRange: {
    title: "Walang naka-log sa mga petsang ito",
    message: "Pumili ng ibang petsa para makagawa ng report.",
    action: "Pumili ng petsa",
  },
  preview: "Preview",
  generating: "Ginagawa ang PDF mo…",
  saved: "Na-save ang report",
  failed: {
    printTitle: "Hindi nagawa ang PDF",
    viewTitle: "Hindi maipakita ang PDF",
    saveTitle: "Hindi na-save ang report",
    shareTitle: "Hindi na-share ang report",
    message: "Ligtas ang mga oras mo. Tiyaking may bakanteng storage ang phone, at subukan ulit.",
    viewMessage: "Handa na ang file, kaya puwede mo pa rin itong i-save o i-share.",
  },
};
