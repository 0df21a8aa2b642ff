import type { View } from 'react-native';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Each share method opens the share sheet and leaves no file behind. */
export interface FileTransfer {
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareViewImage(fileName: string, view: View): Promise<void>;
  /** Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
