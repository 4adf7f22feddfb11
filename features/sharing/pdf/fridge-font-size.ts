import { PDF_PAGE } from '@/shared/constants/pdf-page';

import type { DocumentRow, DocumentSection } from '../plan-document';
import { PDF_METRICS, ROW_FONT_SCALES } from './pdf-styles';

const MAX_FONT_SIZE = 15;
/** Reached only when every field is at its limit in the widest characters. */
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.25;

/** WebKit prints about 7% larger than Chromium, and the estimate must hold for both. */
const PRINT_SCALE = 1.07;
const CONTENT_WIDTH = (PDF_PAGE.width - 2 * PDF_PAGE.margin) / PRINT_SCALE;
const CONTENT_HEIGHT = (PDF_PAGE.height - 2 * PDF_PAGE.margin) / PRINT_SCALE;

const SPACE_WIDTH = 0.3;

/** A generous width in em for a typical character of each class. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw@%]/.test(character)) return 1.05;
  if (/[A-Z]/.test(character)) return 0.76;
  if (/[ -\u024f\u2010-\u2027]/.test(character)) return 0.55;
  return /\p{Extended_Pictographic}/u.test(character) ? 1.3 : 1.05;
}

function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
}

/** Wraps as a browser does: a word moves to the next line, and breaks only if it fills one. */
function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.trim().split(/\s+/)) {
    const wordWidth = estimateTextWidth(word) + SPACE_WIDTH;
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += wordWidth % lineWidth;
  }
  return lineCount;
}

/** `lineWidth` and the result are in em of the page's font size. */
function estimateRowHeight(row: DocumentRow, lineWidth: number): number {
  const fontScale = ROW_FONT_SCALES[row.style];
  const text = `${row.text} ${row.trailingText ?? ''}`;
  const lineCount = estimateLineCount(text, (lineWidth - PDF_METRICS.markerWidth) / fontScale);
  return (lineCount * PDF_METRICS.lineHeight + PDF_METRICS.rowGap) * fontScale;
}

function estimatePageHeight(sections: DocumentSection[], fontSize: number): number {
  let height = 0;
  for (const { rows, layout } of sections) {
    const padding = layout === 'boxed' ? 2 * PDF_METRICS.boxPadding : 0;
    height += PDF_METRICS.sectionGap + PDF_METRICS.headingHeight + padding;
    for (const row of rows) height += estimateRowHeight(row, CONTENT_WIDTH / fontSize - padding);
  }
  return height * fontSize;
}

/**
 * The largest font size, in points, at which `sections` fit one page. The height is estimated
 * because Android prints with scripts disabled, so the page cannot measure itself.
 */
export function getFridgeFontSize(sections: DocumentSection[]): number {
  let fontSize = MAX_FONT_SIZE;
  while (fontSize > MIN_FONT_SIZE && estimatePageHeight(sections, fontSize) > CONTENT_HEIGHT) {
    fontSize -= FONT_SIZE_STEP;
  }
  return fontSize;
}
