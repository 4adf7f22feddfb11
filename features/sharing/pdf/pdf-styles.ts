import { PDF_PAGE } from '@/shared/constants/pdf-page';

import type { DocumentRowStyle } from '../plan-document';

/** Each row style's font size, as a multiple of its page's font size. */
export const ROW_FONT_SCALES: Record<DocumentRowStyle, number> = {
  title: 2,
  lead: 1.3,
  strong: 1,
  body: 1,
  note: 1,
};

/** Lengths in em, shared by the style sheet and the estimate of the first page's height. */
export const PDF_METRICS = {
  lineHeight: 1.25,
  sectionGap: 0.9,
  headingHeight: 1.4,
  rowGap: 0.15,
  boxPadding: 0.6,
  markerWidth: 1.4,
} as const;

const { lineHeight, sectionGap, headingHeight, rowGap, boxPadding, markerWidth } = PDF_METRICS;

/** Black on white with no fills, so that it survives a mono printer and a photocopy. */
export const PDF_STYLE_SHEET = `
@page { size: A4; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
  line-height: ${lineHeight};
  color: black;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
section + section { margin-top: ${sectionGap}em; }
h2 {
  font-size: 0.8em;
  line-height: ${headingHeight / 0.8};
  text-transform: uppercase;
  letter-spacing: 0.04em;
  border-bottom: 0.5pt solid;
  break-after: avoid;
}
.boxed { border: 1.5pt solid; border-radius: 6pt; padding: ${boxPadding}em; }
.boxed h2 { border: 0; }
.row { display: flex; padding-top: ${rowGap}em; break-inside: avoid; }
.text { flex: 1; min-width: 0; }
.trailing { display: inline-block; font-weight: bold; }
.trailing::before { content: '·'; padding-right: 0.3em; }
.marker { width: ${markerWidth}em; }
.strong:has(.marker) + .body { padding-left: ${markerWidth}em; }
.title { font-size: ${ROW_FONT_SCALES.title}em; }
.lead { font-size: ${ROW_FONT_SCALES.lead}em; }
.title, .lead, .strong { font-weight: bold; }
.note { font-style: italic; }
.details { page-break-before: always; font-size: 11pt; }
.details section + section { margin-top: 1.5em; }
.details .row { padding-top: 0.4em; white-space: pre-line; }
.columns .row { display: inline-flex; width: 50%; padding-right: 1em; vertical-align: top; }
`;
