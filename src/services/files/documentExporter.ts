import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentExporter } from './documentExport';
import { createFileName } from './fileName';
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** iOS rejects with this code when the user closes the print sheet. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * Deletes the previous export. It cannot be deleted when `shareAsync` resolves, because on Android
 * the receiving app may read it later.
 */
function prepareExportFile(title: string, extension: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, createFileName(title, extension));
}

async function exportCsv(csv: string, title: string): Promise<void> {
  const file = prepareExportFile(title, 'csv');
  file.create();
  file.write(csv);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: title,
  });
}

async function createPdf(html: string, title: string): Promise<File> {
  // Android's WebView otherwise follows the device's font scale, which would overflow the page.
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
  const file = prepareExportFile(title, 'pdf');
  await new File(uri).move(file);
  return file;
}

async function printHtml(html: string, title: string): Promise<void> {
  const { uri } = await createPdf(html, title);
  try {
    await printAsync({ uri });
  } catch (error) {
    if ((error as { code?: unknown }).code !== PRINT_CANCELED_CODE) throw error;
  }
}

async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await createPdf(html, title);
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

export const documentExporter: DocumentExporter = { exportCsv, printHtml, sharePdf };
