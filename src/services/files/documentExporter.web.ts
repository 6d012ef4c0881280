import type { DocumentExporter } from './documentExport';
import { createFileName } from './fileName';
import { clearTemporaryFiles, PRINT_FRAME_ID } from './temporaryFiles.web';

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function exportCsv(csv: string, title: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = createFileName(title, 'csv');
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/**
 * On the web, expo-print ignores `html` and prints the app. The frame stays until the next call,
 * because mobile browsers fire `afterprint` while their dialog still renders from it.
 */
async function printHtml(html: string): Promise<void> {
  clearTemporaryFiles();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const documentExporter: DocumentExporter = { exportCsv, printHtml, sharePdf: null };
