import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PDF_PAGE } from '@/shared/constants/pdf-page';
import type { PdfExporter } from '@/shared/types/pdf-exporter';

import { prepareExportFile } from './export-files';

const { width, height, margin } = PDF_PAGE;

export const pdfExporter: PdfExporter = {
  async exportPdf({ html, baseName }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS takes its margins from here, and Android from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise apply the system font scale to the page.
      textZoom: 100,
    });

    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = prepareExportFile(`${baseName}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: baseName,
    });
  },
};
