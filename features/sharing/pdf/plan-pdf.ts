import { getPlanName, type Plan } from '@/domain/plan';
import type { Region } from '@/domain/regions';
import type { PdfDocument } from '@/shared/types/pdf-exporter';
import { truncateCodePoints } from '@/shared/utils/text';

import { getFridgeFontSize } from './fridge-font-size';
import {
  createDetailSections,
  createFridgeSections,
  type DocumentRow,
  type DocumentSection,
} from '../plan-document';
import { PDF_STYLE_SHEET } from './pdf-styles';

/** At four bytes a code point, the file name stays under the 255-byte limit of both systems. */
const MAX_FILE_NAME_CODE_POINTS = 50;

/** The only way that plan text enters the document, and never inside an attribute. */
function renderText(tagName: string, className: string, text: string | undefined): string {
  if (!text) return '';
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<${tagName} class="${className}">${escapedText}</${tagName}>`;
}

function renderRow({ text, style, marker, trailingText }: DocumentRow): string {
  const markerCell = renderText('span', 'marker', marker);
  const content = `${renderText('span', '', text)} ${renderText('span', 'trailing', trailingText)}`;
  return `<div class="row ${style}">${markerCell}<p class="text">${content}</p></div>`;
}

function renderSection({ heading, rows, layout }: DocumentSection): string {
  const content = renderText('h2', 'heading', heading) + rows.map(renderRow).join('');
  return `<section class="${layout ?? ''}">${content}</section>`;
}

function createBaseName(plan: Plan): string {
  const safeName = plan.name.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const shortName = truncateCodePoints(safeName.trim(), MAX_FILE_NAME_CODE_POINTS).trim();
  return shortName ? `Bushfire plan - ${shortName}` : 'Bushfire plan';
}

export function createPlanPdf(plan: Plan, region: Region | null): PdfDocument {
  const fridgeSections = createFridgeSections(plan, region);
  const html = `<!DOCTYPE html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
${renderText('title', '', `Bushfire plan: ${getPlanName(plan)}`)}
<style>${PDF_STYLE_SHEET}</style>
</head>
<body>
<div class="fridge" style="font-size: ${getFridgeFontSize(fridgeSections)}pt">
${fridgeSections.map(renderSection).join('\n')}
</div>
<div class="details">
${createDetailSections(plan).map(renderSection).join('\n')}
</div>
</body>
</html>`;
  return { html, baseName: createBaseName(plan) };
}
