import type { PdfExporter } from '@/shared/types/pdf-exporter';

const PRINT_FRAME_ID = 'print-frame';

/** Replaces the previous export's frame: Safari reads a frame after `print()` has returned. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

/** Opens the browser's print dialog, which offers "Save as PDF". */
export const pdfExporter: PdfExporter = {
  async exportPdf({ html, baseName }) {
    const frame = await loadPrintFrame(html);
    // Chromium suggests the top document's title as the file name.
    const pageTitle = document.title;
    document.title = baseName;
    frame.contentWindow?.print();
    document.title = pageTitle;
  },
};
