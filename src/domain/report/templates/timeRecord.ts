import { TABLE_CSS, TABLE_PAGE_TEMPLATE } from "./tablePage";

/** In points: the vertical padding and the border of `.row td`. */
export const TIME_RECORD_ROW_PADDING = 4.5;

const styleCss = `${TABLE_CSS}
.row td { padding-top: 2.25pt; padding-bottom: 1.5pt; }
.weekday { padding-left: 3pt; padding-right: 0; }
.time { padding-left: 0; padding-right: 0; text-align: center; }
.straight-shift sup { width: auto; }
.session { vertical-align: bottom; }
.worked { padding-left: 0; padding-right: 0; text-align: right; }
.day-off { font-style: italic; }
`;

const buildHoursHeaders = (attributes: string): string => `
    {{#hasWorkedColumn}}
    <th class="worked" ${attributes}>Worked</th><th class="hours" ${attributes}>Credited</th>
    {{/hasWorkedColumn}}
    {{^hasWorkedColumn}}<th class="hours" ${attributes}>Hours</th>{{/hasWorkedColumn}}
    {{#hasRemarks}}<th ${attributes}>Remarks</th>{{/hasRemarks}}`;

const columns = `
<colgroup>
  {{#columnWidths}}<col style="width: {{.}}pt">{{/columnWidths}}{{#hasRemarks}}<col>{{/hasRemarks}}
</colgroup>
<thead>
  {{#hasSplitDays}}
  <tr>
    <th rowspan="2">Date</th><th class="weekday" rowspan="2">Day</th>
    <th class="time session" colspan="2">Morning</th>
    <th class="time session" colspan="2">Afternoon</th>
    ${buildHoursHeaders('rowspan="2"')}
  </tr>
  <tr>
    <th class="time muted">In</th><th class="time muted">Out</th>
    <th class="time muted">In</th><th class="time muted">Out</th>
  </tr>
  {{/hasSplitDays}}
  {{^hasSplitDays}}
  <tr>
    <th>Date</th><th class="weekday">Day</th>
    <th class="time">Time in</th><th class="time" colspan="2">Break</th><th class="time">Time out</th>
    ${buildHoursHeaders("")}
  </tr>
  {{/hasSplitDays}}
</thead>`;

const splitCells = `{{#times}}<td class="time">{{> time}}</td>{{/times}}`;

// The Morning and Afternoon headers do not apply to a straight shift, so it spans their columns.
const straightCells = `
{{#hasSplitDays}}
<td class="time straight-shift" colspan="4">
  {{#timeIn}}{{> time}}{{/timeIn}} to {{#timeOut}}{{> time}}{{/timeOut}}
  <span class="muted">· {{breakText}}</span>
</td>
{{/hasSplitDays}}
{{^hasSplitDays}}
<td class="time">{{#timeIn}}{{> time}}{{/timeIn}}</td>
<td class="time muted" colspan="2">{{breakText}}</td>
<td class="time">{{#timeOut}}{{> time}}{{/timeOut}}</td>
{{/hasSplitDays}}`;

const row = `
<tr class="row">
  <td>{{date}}</td><td class="weekday muted">{{weekday}}</td>
  {{#isContinuation}}
  <td class="time muted" colspan="4">(continued)</td>
  {{#hasWorkedColumn}}<td></td>{{/hasWorkedColumn}}<td></td>
  {{/isContinuation}}
  {{^isContinuation}}{{#day}}
  {{#dayOffLabel}}<td class="time day-off" colspan="4">{{dayOffLabel}}</td>{{/dayOffLabel}}
  {{^dayOffLabel}}
  {{#straightShift}}${straightCells}{{/straightShift}}
  {{^straightShift}}${splitCells}{{/straightShift}}
  {{/dayOffLabel}}
  {{#hasWorkedColumn}}<td class="worked muted">{{workedHours}}</td>{{/hasWorkedColumn}}
  <td class="hours">{{creditedHours}}<sup>{{#hoursMarkers}}{{.}}{{/hoursMarkers}}</sup></td>
  {{/day}}{{/isContinuation}}
  {{#hasRemarks}}<td class="text">{{#fragments}}<p dir="auto">{{text}}</p>{{/fragments}}</td>{{/hasRemarks}}
</tr>`;

export const TIME_RECORD_TEMPLATES = { page: TABLE_PAGE_TEMPLATE, styleCss, columns, row };
