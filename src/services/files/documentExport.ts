/** Hands a generated document to the system. `title` becomes the file's name. */
export interface DocumentExporter {
  exportCsv: (csv: string, title: string) => Promise<void>;
  /** Also resolves if the user cancels. */
  printHtml: (html: string, title: string) => Promise<void>;
  /** `null` in a browser, where the print dialog is the only way to make a PDF. */
  sharePdf: ((html: string, title: string) => Promise<void>) | null;
}
