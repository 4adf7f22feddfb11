import type { PdfDocument, PdfExporter } from '@/shared/types/pdf-exporter';

interface FakePdfExporter extends PdfExporter {
  exportedDocuments: PdfDocument[];
}

export function createFakePdfExporter(): FakePdfExporter {
  const exportedDocuments: PdfDocument[] = [];
  return {
    exportedDocuments,
    exportPdf(document) {
      exportedDocuments.push(document);
      return Promise.resolve();
    },
  };
}
