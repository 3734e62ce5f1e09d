export interface DocumentFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedDocument {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

export interface DocumentParts {
  /** Opens the share sheet, from which a file is sent, saved or printed. Cancelling is no error. */
  shareFile: (file: DocumentFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
}
