import { REPORT_COLORS } from "./document";
import { TABLE_CSS, TABLE_PAGE_TEMPLATE } from "./tablePage";

/** In points. `rowPadding` is the vertical padding and the border of `.row td`. */
export const JOURNAL_SIZES = {
  dayColumn: 84,
  hoursColumn: 64,
  listIndent: 9,
  rowPadding: 8.25,
} as const;

const styleCss = `${TABLE_CSS}
.row td { padding-top: 3.75pt; padding-bottom: 3.75pt; }
.list-item { padding-left: ${JOURNAL_SIZES.listIndent}pt; }
.bullet::before {
  content: "•"; float: left; margin-left: -${JOURNAL_SIZES.listIndent}pt; color: ${REPORT_COLORS.accent};
}
.learning td:first-child { font-weight: 700; }
.day-off { font-style: italic; font-weight: 400; }
.total + .total > * { font-weight: 400; }
`;

const columns = `
<colgroup>
  <col style="width: ${JOURNAL_SIZES.dayColumn}pt"><col><col style="width: ${JOURNAL_SIZES.hoursColumn}pt">
</colgroup>
<thead><tr><th>Day</th><th>Activities and tasks</th><th class="hours">Hours</th></tr></thead>`;

const row = `
<tr class="row{{#isLearning}} learning{{/isLearning}}">
  <td>{{label}}{{#isContinuation}}<p class="muted">(continued)</p>{{/isContinuation}}</td>
  <td class="text">
    {{#fragments}}
    <p dir="auto" class="{{#isListItem}}list-item{{#startsParagraph}} bullet{{/startsParagraph}}{{/isListItem}}">{{text}}</p>
    {{/fragments}}
  </td>
  <td class="hours">
    {{^isContinuation}}{{#day}}
    {{#dayOffLabel}}<span class="day-off">{{dayOffLabel}}</span>{{/dayOffLabel}}
    {{^dayOffLabel}}{{creditedHours}}<sup>{{#hoursMarkers}}{{.}}{{/hoursMarkers}}</sup>{{/dayOffLabel}}
    {{/day}}{{/isContinuation}}
  </td>
</tr>`;

export const JOURNAL_TEMPLATES = { page: TABLE_PAGE_TEMPLATE, styleCss, columns, row };
