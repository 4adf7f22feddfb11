import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the location for a file that is about to be shared. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/**
 * Call at launch, because a PDF holds a whole plan. A file cannot be deleted when its share sheet
 * closes: on Android the receiving app may not have read it yet.
 */
export function deleteExportFiles(): void {
  try {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  } catch {
    // A failure must not stop the app from opening, and the next launch tries again.
  }
}
