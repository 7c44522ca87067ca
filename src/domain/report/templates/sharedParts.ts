import { MARKERS } from "../reportDay";
import { REPORT_COLORS } from "./document";

/** In points. A fixed height excludes the part's wrapping text. */
export const PART_SIZES = {
  title: 39,
  fieldGap: 15,
  fieldFixedHeight: 18.75,
  summary: 66,
  runningHeaderFixedHeight: 9,
  certification: 33,
  signatureSpace: 33,
  signerGap: 30,
  dateLine: 72,
} as const;

const sharedCss = `
.title {
  display: flex; justify-content: space-between; align-items: flex-end;
  height: ${PART_SIZES.title}pt; padding-bottom: 5.25pt; border-bottom: 1.5pt solid ${REPORT_COLORS.accent};
}
.title h1 { font-size: 19pt; line-height: 22.5pt; letter-spacing: -0.3pt; }
.title .caption { color: ${REPORT_COLORS.accent}; font-weight: 700; letter-spacing: 0.5pt; }
.title .name { padding-bottom: 1.5pt; }
.fields { display: grid; grid-template-columns: repeat(3, 1fr); gap: 0 ${PART_SIZES.fieldGap}pt; }
.field { padding: 6pt 0 2.25pt; border-bottom: 0.75pt solid ${REPORT_COLORS.border}; }
.field .name { min-height: 12pt; }
.field.blank { border-color: ${REPORT_COLORS.muted}; }
.running-header {
  display: flex; align-items: baseline; padding-bottom: ${PART_SIZES.runningHeaderFixedHeight}pt;
}
.running-header > * { width: 50%; }
.running-header .caption { text-align: right; white-space: nowrap; }

.summary { height: ${PART_SIZES.summary}pt; padding-top: 9pt; }
.figures { display: flex; border-radius: 4pt; background: ${REPORT_COLORS.background}; }
.figure { flex: 1; padding: 4.5pt 9pt; white-space: nowrap; }
.figure b { display: block; font-size: 13pt; line-height: 15pt; }
.figure.emphasized { padding: 3pt 7.5pt; border: 1.5pt solid ${REPORT_COLORS.accent}; border-radius: 4pt; }
.figure.emphasized * { color: ${REPORT_COLORS.accent}; font-weight: 700; }
.progress { display: flex; align-items: center; padding-top: 5.25pt; white-space: nowrap; }
.progress .track { width: 150pt; margin: 0 6pt 0 auto; background: ${REPORT_COLORS.border}; }
.progress .bar { background: ${REPORT_COLORS.accent}; }
.progress div { height: 3pt; border-radius: 1.5pt; }

.signatures { page-break-inside: avoid; break-inside: avoid; }
.certification { min-height: ${PART_SIZES.certification}pt; padding-top: 10.5pt; }
.signers { display: grid; grid-template-columns: 1fr 1fr; gap: 0 ${PART_SIZES.signerGap}pt; }
.signer { display: grid; grid-template-columns: 1fr ${PART_SIZES.dateLine}pt; padding-bottom: 6pt; }
.signature { margin-top: 24pt; padding-top: 2.25pt; border-top: 0.75pt solid ${REPORT_COLORS.text}; }
.signature.date { margin-left: 12pt; }
.footnotes b { color: ${REPORT_COLORS.text}; }
`;

const header = `
<header>
  <div class="title">
    <div><p class="caption">ON-THE-JOB TRAINING</p><h1>{{title}}</h1></div>
    <p class="name">{{period}}</p>
  </div>
  <div class="fields">
    {{#fields}}
    <div class="field{{^value}} blank{{/value}}">
      <p class="caption">{{label}}</p><p class="name"><bdi>{{value}}</bdi></p>
    </div>
    {{/fields}}
  </div>
</header>`;

const runningHeader = `
<header class="running-header">
  <p class="name"><bdi>{{traineeName}}</bdi></p><p class="caption">{{title}} · {{period}}</p>
</header>`;

const summary = `
<div class="summary">
  <div class="figures">
    {{#figures}}
    <div class="figure{{#isEmphasized}} emphasized{{/isEmphasized}}">
      <p class="caption">{{label}}</p><b>{{value}}</b>
    </div>
    {{/figures}}
  </div>
  <div class="progress caption">
    <span>{{#dayCounts}}In this period: {{dayCounts}}{{/dayCounts}}</span>
    <div class="track"><div class="bar" style="width: {{percent}}%"></div></div>
    <span>{{percent}}% of the required hours</span>
  </div>
</div>`;

const signature = `
<div class="signature"><p class="name"><bdi>{{name}}</bdi></p><p class="caption">{{caption}}</p></div>`;

const signatures = `
<div class="signatures">
  <p class="certification">
    We certify that this is a true and correct record of <b>{{rangeHours}}</b> of training for {{period}}.
  </p>
  <div class="signers">
    {{#signers}}
    <div class="signer">{{> signature}}<p class="signature date caption">Date</p></div>
    {{/signers}}
  </div>
</div>`;

const footnotes = `
<div class="footnotes caption">{{#footnotes}}<p><b>{{marker}}</b> {{text}}</p>{{/footnotes}}</div>`;

const time = `{{time}}{{#isNextDay}}<sup>${MARKERS.nextDay}</sup>{{/isNextDay}}`;

/** Partials that every style can use. */
export const SHARED_TEMPLATES = {
  sharedCss,
  header,
  runningHeader,
  summary,
  signature,
  signatures,
  footnotes,
  time,
};
