import { PAGE_FOOTER_HEIGHT, PAGE_PADDING } from "../paper";
import { TEXT_STYLES, type TextStyle } from "../textLayout";

export interface DocumentView<Page> {
  title: string;
  /** One view for each rendering of the style's `page` template. */
  pages: Page[];
}

/** Every colour is legible in greyscale, and none is the only sign of a meaning. */
export const REPORT_COLORS = {
  text: "#16181a",
  muted: "#54595d",
  accent: "#17604a",
  border: "#d3d7d6",
  background: "#f0f3f2",
} as const;

export function formatFontCss({ fontSize, lineHeight, isBold }: TextStyle): string {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt; font-weight: ${isBold ? 700 : 400};`;
}

// WebKit lays a page out at 1.25 px a point and shrinks wider content to fit. A body as wide as
// the paper, at 1.33 px a point, thus prints at one scale on iOS and Android. A page has a minimum
// height and no overflow rule: content that exceeds its estimate continues on an extra sheet.
// `.content` must stay a block. WebKit shifts a flex box of that height down, onto a second sheet.
const DOCUMENT_CSS = `
@page { size: {{paper.width}}pt {{paper.height}}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  width: {{paper.width}}pt; color: ${REPORT_COLORS.text}; ${formatFontCss(TEXT_STYLES.body)}
  font-family: Arial, Helvetica, Roboto, sans-serif; font-variant-ligatures: no-common-ligatures;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.page { padding: ${PAGE_PADDING.top}pt ${PAGE_PADDING.side}pt ${PAGE_PADDING.bottom}pt; }
.page + .page { page-break-before: always; break-before: page; }
.content { min-height: {{contentHeight}}pt; }
.page-footer {
  display: flex; justify-content: space-between; align-items: flex-end;
  height: ${PAGE_FOOTER_HEIGHT}pt;
}
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; break-inside: avoid; }
sup {
  display: inline-block; width: 0; text-indent: 1pt; vertical-align: 2.5pt; white-space: nowrap;
  font-size: 6.5pt; line-height: 0; font-weight: 700;
}
.name { ${formatFontCss(TEXT_STYLES.name)} }
.caption { ${formatFontCss(TEXT_STYLES.caption)} color: ${REPORT_COLORS.muted}; }
.muted { color: ${REPORT_COLORS.muted}; font-weight: 400; }
`;

/** A style supplies the partials `page` and `styleCss`. Mustache escapes every value. */
export const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="color-scheme" content="only light">
<title>{{documentName}}</title>
<style>${DOCUMENT_CSS}{{> sharedCss}}{{> styleCss}}</style>
</head>
<body>
{{#pages}}
<section class="page">
  <div class="content">{{> page}}</div>
  <footer class="page-footer caption">
    <span>Prepared with Sanay on {{preparedDate}}</span>
    <span>Page {{pageNumber}} of {{pages.length}}</span>
  </footer>
</section>
{{/pages}}
</body>
</html>`;
