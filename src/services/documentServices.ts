export interface PickedDocument {
  /** Readable only through `FileStore.copyFromUri`. */
  uri: string;
  name: string;
  /** Size in bytes, or null if the document provider does not report it. */
  size: number | null;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ShareSheet {
  /** Resolves identically whether the user shares the file or cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface DirectoryExporter {
  /** Asks the user for a directory, then copies the file at `uri` into it under the same name. */
  saveFile(uri: string): Promise<'saved' | 'cancelled'>;
}

export interface PdfPrinter {
  /** Renders `html` to a temporary A4 PDF file and returns its URI. */
  printToFile(html: string): Promise<string>;
}
