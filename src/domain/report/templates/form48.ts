import { TEXT_STYLES } from "../textLayout";
import { formatFontCss, REPORT_COLORS } from "./document";

/** In points. `fixedHeight` is the height of a copy without its day rows and its wrapping text. */
export const FORM_48_SIZES = { copyGap: 30, fixedHeight: 286.5, maxRowHeight: 20.25 } as const;

const styleCss = `
.copies { display: grid; grid-template-columns: 1fr ${FORM_48_SIZES.copyGap}pt 1fr; }
.cut-line { margin: 0 auto; border-left: 0.75pt dashed ${REPORT_COLORS.border}; }
.copy { font-size: 7.5pt; line-height: 9.75pt; }
.copy .caption, .long-names .name { ${formatFontCss(TEXT_STYLES.small)} }
.copy h1 { padding: 6pt 0 9pt; font-size: 13pt; line-height: 15pt; text-transform: uppercase; }
.copy h1, .trainee, .copy .signature, .copy table { text-align: center; }
.trainee { padding-bottom: 3pt; }
.trainee .name { margin-bottom: 1.5pt; border-bottom: 0.75pt solid; }
.form-field { display: flex; align-items: flex-end; height: 12pt; white-space: nowrap; }
.form-field i { min-width: 60pt; }
.form-field b { flex: 1; border-bottom: 0.75pt solid; text-align: center; }
.copy table { margin-top: 6pt; }
.copy th, .copy td { border: solid ${REPORT_COLORS.text}; border-width: 0.75pt 0 0 0.75pt; white-space: nowrap; }
.copy tr > :last-child { border-right-width: 0.75pt; }
.copy .total > * { border-bottom-width: 0.75pt; }
.copy thead tr { height: 12pt; }
.copy thead tr + tr th { font-size: 6.5pt; font-weight: 400; }
.day > * {
  height: var(--row-height); font-size: min(8pt, var(--row-height) - 0.75pt); line-height: 4.5pt;
}
.day th { padding-right: 7.5pt; }
.day sup { vertical-align: 1.5pt; }
.day .small { font-size: min(6.5pt, var(--row-height) - 0.75pt); }
.day .small sup { width: auto; }
.day .label { background: ${REPORT_COLORS.background}; font-style: italic; }
.total { height: 14.25pt; font-weight: 700; }
.total th { padding-right: 6pt; text-align: right; }
.statement { padding-top: 6pt; font-style: italic; }
.affiliation { padding-top: 2.25pt; text-align: center; }
.credited {
  display: flex; justify-content: space-between; margin: 6pt 0 3pt; padding: 3pt 6pt;
  border-radius: 3pt; background: ${REPORT_COLORS.background}; font-weight: 700;
}
`;

const copy = `
<div class="copy{{#hasLongNames}} long-names{{/hasLongNames}}" style="--row-height: {{rowHeight}}pt">
  <p><i>Civil Service Form No. 48</i></p>
  <h1>{{title}}</h1>
  <div class="trainee"><p class="name"><bdi>{{traineeName}}</bdi></p><p class="caption">(Name)</p></div>
  <p class="form-field"><i>For the month of</i> <b>{{monthName}}</b></p>
  <p class="form-field"><i>Official hours for arrival and departure</i></p>
  <p class="form-field"><i>Regular days</i> <b>{{regularHours}}</b></p>
  <p class="form-field"><i>Saturdays</i> <b>{{saturdayHours}}</b></p>
  <table>
    <colgroup><col style="width: 30pt"><col span="4"><col span="2" style="width: 28pt"></colgroup>
    <thead>
      <tr>
        <th rowspan="2">Day</th>
        <th colspan="2">A.M.</th><th colspan="2">P.M.</th><th colspan="2">Undertime</th>
      </tr>
      <tr>
        <th>Arrival</th><th>Departure</th><th>Arrival</th><th>Departure</th>
        <th>Hours</th><th>Minutes</th>
      </tr>
    </thead>
    <tbody>
      {{#rows}}
      <tr class="day">
        <th>{{dayOfMonth}}<sup>{{#markers}}{{.}}{{/markers}}</sup></th>
        {{#label}}<td class="label" colspan="6">{{label}}</td>{{/label}}
        {{^label}}
        {{#cells}}<td{{#hasSmallFont}} class="small"{{/hasSmallFont}}>{{> time}}</td>{{/cells}}
        <td>{{undertime.hours}}</td><td>{{undertime.minutes}}</td>
        {{/label}}
      </tr>
      {{/rows}}
      <tr class="total">
        <th colspan="5">Total</th><td>{{totalUndertime.hours}}</td><td>{{totalUndertime.minutes}}</td>
      </tr>
    </tbody>
  </table>
  <p class="statement">
    I certify on my honor that the above is a true and correct report of the hours of work
    performed, record of which was made daily at the time of arrival and departure from office.
  </p>
  {{#trainee}}{{> signature}}{{/trainee}}
  <p class="statement">Verified as to the prescribed office hours:</p>
  {{#inCharge}}{{> signature}}{{/inCharge}}
  <p class="credited"><span>Training hours credited</span> <span>{{creditedHours}}</span></p>
  {{> footnotes}}
  <p class="affiliation caption">{{affiliation}}</p>
</div>`;

const page = `
{{#form}}<div class="copies">{{> copy}}<div class="cut-line"></div>{{> copy}}</div>{{/form}}`;

export const FORM_48_TEMPLATES = { page, styleCss, copy };
