import type { View } from 'react-native';

export interface ImageShareOptions {
  /** The file name without its extension, free of path characters. */
  baseName: string;
  /** The share sheet's title, and the caption where the platform accepts one with a file. */
  text: string;
}

export interface ImageSharer {
  /** Captures `view` as a PNG and opens the share targets. Resolves on cancellation too. */
  shareView(view: View, options: ImageShareOptions): Promise<void>;
}
