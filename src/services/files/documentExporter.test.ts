import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { documentExporter } from './documentExporter';

const contentsByUri = vi.hoisted(() => new Map());

vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

vi.mock('expo-print', () => ({
  printAsync: vi.fn(),
  async printToFileAsync({ html }) {
    contentsByUri.set('cache/Print/random.pdf', html);
    return { uri: 'cache/Print/random.pdf' };
  },
}));

vi.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
    write(content) {
      contentsByUri.set(this.uri, content);
    }
    delete() {
      for (const uri of contentsByUri.keys())
        if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
    }
    async move(destination) {
      destination.write(contentsByUri.get(this.uri));
      this.delete();
    }
  }
  return { Paths: { cache: 'cache' }, Directory: Entry, File: Entry };
});

beforeEach(() => contentsByUri.clear());

test('a CSV is shared as a file named after its title', async () => {
  await documentExporter.exportCsv('a,b', 'Year 3/4');

  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/exports/Year 3 4.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('only the latest export stays in the cache', async () => {
  await documentExporter.exportCsv('a,b', 'Year 3');
  await documentExporter.sharePdf('<p>Report</p>', 'Yusra');

  expect([...contentsByUri]).toEqual([['cache/exports/Yusra.pdf', '<p>Report</p>']]);
});

test('closing the print sheet is not a failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documentExporter.printHtml('<p>Report</p>', 'Yusra')).resolves.toBeUndefined();
});

test('a printer failure is reported', async () => {
  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValueOnce(failure);

  await expect(documentExporter.printHtml('<p>Report</p>', 'Yusra')).rejects.toBe(failure);
});
