export interface PdfDocument {
  /** A complete HTML document that references no other file. */
  html: string;
  /** The file name without its extension, free of path characters. */
  baseName: string;
}

export interface PdfExporter {
  /** Renders `document` on A4 pages and offers it to the user to save, print or share. */
  exportPdf(document: PdfDocument): Promise<void>;
}
