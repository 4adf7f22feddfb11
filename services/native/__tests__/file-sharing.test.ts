import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';

import { deleteExportFiles } from '../export-files';
import { imageSharer } from '../image-sharer';
import { pdfExporter } from '../pdf-exporter';

const mockFiles = new Map<string, string>();
const mockDirectories = new Set<string>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockDirectories.has(this.uri);
    }
    create(options?: { idempotent: boolean }) {
      if (this.exists && !options?.idempotent) throw new Error('Directory exists');
      mockDirectories.add(this.uri);
    }
    delete() {
      if (!mockDirectories.delete(this.uri)) throw new Error('Directory does not exist');
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  },
  File: class {
    uri: string;
    constructor(parent: string | { uri: string }, name?: string) {
      this.uri = typeof parent === 'string' ? parent : `${parent.uri}/${name}`;
    }
    write(content: string, options: { encoding: string }) {
      mockFiles.set(this.uri, `${options.encoding}:${content}`);
    }
    async move(destination: { uri: string }, options?: { overwrite: boolean }) {
      if (mockFiles.has(destination.uri) && !options?.overwrite) throw new Error('File exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri)!);
      mockFiles.delete(this.uri);
    }
  },
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockFiles.set('file:///cache/Print/random.pdf', html);
    return { uri: 'file:///cache/Print/random.pdf' };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));

beforeEach(() => {
  mockFiles.clear();
  mockDirectories.clear();
  jest.clearAllMocks();
});

describe('pdfExporter', () => {
  test('prints on A4 with margins, ignoring the system font scale', async () => {
    await pdfExporter.exportPdf({ html: '<p>Plan</p>', baseName: 'Plan' });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Plan</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  test('shares the PDF under its base name', async () => {
    await pdfExporter.exportPdf({ html: '<p>Plan</p>', baseName: 'Plan' });

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/exports/Plan.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('replaces an earlier export of the same name', async () => {
    await pdfExporter.exportPdf({ html: 'first', baseName: 'Plan' });
    await pdfExporter.exportPdf({ html: 'second', baseName: 'Plan' });

    expect([...mockFiles]).toEqual([['file:///cache/exports/Plan.pdf', 'second']]);
  });
});

describe('imageSharer', () => {
  test('writes the captured view to a PNG file and shares it', async () => {
    await imageSharer.shareView({} as View, { baseName: 'Card', text: 'Our plan' });

    expect([...mockFiles]).toEqual([['file:///cache/exports/Card.png', 'base64:iVBORw0KGgo=']]);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
      dialogTitle: 'Our plan',
    });
  });
});

describe('deleteExportFiles', () => {
  test('deletes the shared PDFs and cards', async () => {
    await pdfExporter.exportPdf({ html: '<p>Plan</p>', baseName: 'Plan' });
    await imageSharer.shareView({} as View, { baseName: 'Card', text: 'Our plan' });

    deleteExportFiles();

    expect(mockFiles.size).toBe(0);
  });

  test('does not throw when the file system fails', async () => {
    await pdfExporter.exportPdf({ html: '<p>Plan</p>', baseName: 'Plan' });
    jest.spyOn(mockDirectories, 'delete').mockReturnValueOnce(false);

    expect(deleteExportFiles).not.toThrow();
  });
});
