import { REPORT_COLORS } from "./document";

/** In points. The first four are row heights. */
export const TABLE_SIZES = {
  columnHeaders: 27,
  sectionHeading: 21,
  total: 16.5,
  grandTotal: 22.5,
  cellPadding: 6,
  footnoteGap: 4.5,
} as const;

export const TABLE_CSS = `
th, td { padding: 0 ${TABLE_SIZES.cellPadding}pt; text-align: left; white-space: nowrap; }
thead th { font-size: 7.5pt; line-height: 9pt; }
thead tr:first-child th { border-top: 0.75pt solid ${REPORT_COLORS.text}; }
thead tr:last-child th, thead th[rowspan] { border-bottom: 0.75pt solid ${REPORT_COLORS.text}; }
thead tr { height: ${TABLE_SIZES.columnHeaders / 2}pt; }
thead tr:only-child { height: 19.5pt; }
.section-heading th {
  height: ${TABLE_SIZES.sectionHeading}pt; padding-bottom: 3pt; vertical-align: bottom;
  border-bottom: 0.75pt solid ${REPORT_COLORS.border}; color: ${REPORT_COLORS.accent};
}
.section-heading span { margin-left: 4pt; font-size: 8.5pt; }
.row td { vertical-align: top; border-bottom: 0.75pt solid ${REPORT_COLORS.border}; }
.hours { padding: 0 12pt 0 0; text-align: right; font-weight: 700; }
.text p { white-space: pre-wrap; tab-size: 4; }
.total > * { height: ${TABLE_SIZES.total}pt; background: ${REPORT_COLORS.background}; }
.grand-total > * {
  height: ${TABLE_SIZES.grandTotal}pt;
  border-top: 0.75pt solid ${REPORT_COLORS.text}; border-bottom: 2.25pt double ${REPORT_COLORS.text};
}
.hours .sum { float: right; }
.footnotes p:first-child { padding-top: ${TABLE_SIZES.footnoteGap}pt; }
`;

/** A style supplies the partials `columns` (`<colgroup>` and `<thead>`) and `row`. */
export const TABLE_PAGE_TEMPLATE = `
{{#firstPageParts}}{{#header}}{{> header}}{{/header}}{{#summary}}{{> summary}}{{/summary}}{{/firstPageParts}}
{{^firstPageParts}}{{> runningHeader}}{{/firstPageParts}}
{{#slices.length}}
<table>
  {{> columns}}
  <tbody>
  {{#slices}}
    <tr class="section-heading"><th class="name" colspan="{{columnCount}}">
      {{section.heading}}
      <span class="muted">{{section.subheading}}{{^startsSection}} (continued){{/startsSection}}</span>
    </th></tr>
    {{#rows}}{{> row}}{{/rows}}
    {{#endsSection}}{{#section.totals}}
    <tr class="total">
      <th colspan="{{totalLabelSpan}}">{{label}}</th>
      <td class="hours"><span class="sum">{{hours}}</span></td>{{#hasRemarks}}<td></td>{{/hasRemarks}}
    </tr>
    {{/section.totals}}{{/endsSection}}
  {{/slices}}
  {{#lastPageParts}}{{#hasGrandTotal}}
    <tr class="grand-total">
      <th colspan="{{totalLabelSpan}}">Total for this period</th>
      <td class="hours"><span class="sum">{{rangeHours}}</span></td>{{#hasRemarks}}<td></td>{{/hasRemarks}}
    </tr>
  {{/hasGrandTotal}}{{/lastPageParts}}
  </tbody>
</table>
{{/slices.length}}
{{> footnotes}}
{{#lastPageParts}}{{#signatures}}{{> signatures}}{{/signatures}}{{/lastPageParts}}`;
