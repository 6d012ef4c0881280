import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documentExporter } from '../../src/services/files/documentExporter';
import { pickTextFile } from '../../src/services/files/pickTextFile';
import { removeTemporaryFile } from '../../src/services/files/temporaryFiles';
import { createFile } from './support/createFile';

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function mockPickedFile(content) {
  const file = createFile('questions.txt', content);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: file.name, size: file.size }],
  });
  return file;
}

describe('exportCsv', () => {
  it('shares the text in a file named after the title', async () => {
    await documentExporter.exportCsv('الاسم,Score', 'Year 3/4 gradebook');
    expect(getSharedFile().name).toBe('Year 3 4 gradebook.csv');
    expect(await getSharedFile().text()).toBe('الاسم,Score');
  });

  it('deletes the previous export', async () => {
    await documentExporter.exportCsv('a', 'First');
    const firstFile = getSharedFile();
    await documentExporter.exportCsv('b', 'Second');
    expect(firstFile.exists).toBe(false);
  });
});

describe('reports', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ html }) => createFile('print.pdf', html));
  });

  it('shares the rendered PDF under the title', async () => {
    await documentExporter.sharePdf('<p>Report</p>', 'Yusra');
    expect(getSharedFile().name).toBe('Yusra.pdf');
    expect(await getSharedFile().text()).toBe('<p>Report</p>');
  });

  it('prints the rendered PDF', async () => {
    await documentExporter.printHtml('<p>Report</p>', 'Yusra');
    expect(await new File(printAsync.mock.lastCall[0].uri).text()).toBe('<p>Report</p>');
  });

  it('resolves when the user closes the print sheet', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(documentExporter.printHtml('', 'Yusra')).resolves.toBeUndefined();
  });

  it('rejects for any other print failure', async () => {
    printAsync.mockRejectedValueOnce(new Error('No printer'));
    await expect(documentExporter.printHtml('', 'Yusra')).rejects.toThrow('No printer');
  });
});

describe('pickTextFile', () => {
  it('decodes UTF-8', async () => {
    mockPickedFile('١. ما الإقلاب؟');
    expect(await pickTextFile(100)).toMatchObject({ status: 'read', text: '١. ما الإقلاب؟' });
  });

  it('decodes an invalid byte as U+FFFD', async () => {
    mockPickedFile(new Uint8Array([0x61, 0xff]));
    expect(await pickTextFile(100)).toMatchObject({ text: 'a\uFFFD' });
  });

  it('refuses a file over maxBytes', async () => {
    mockPickedFile('12345');
    expect(await pickTextFile(4)).toEqual({ status: 'too_large' });
  });

  it('removes the temporary copy', async () => {
    const file = mockPickedFile('text');
    await pickTextFile(100);
    expect(file.exists).toBe(false);
  });

  it('reports a cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickTextFile(100)).toEqual({ status: 'cancelled' });
  });
});

it('removeTemporaryFile keeps a file outside the cache directory', () => {
  const file = createFile('original.jpg', 'photo', Paths.document);
  removeTemporaryFile(file.uri);
  expect(file.exists).toBe(true);
});
