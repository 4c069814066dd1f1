import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from './pdf-printer';

const mockDeleteDirectory = jest.fn();
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join('/')),
  })),
}));

const DOCUMENT = { html: '<p>Text</p>', pageLayout: { widthPt: 595, heightPt: 842, marginPt: 44 } };

beforeEach(() => {
  mockDeleteDirectory.mockClear();
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 1, base64: 'AAAA' });
});

describe('createDevicePdfPrinter', () => {
  it('deletes the printed file', async () => {
    await createDevicePdfPrinter().printToPdf(DOCUMENT);

    expect(mockDeleteDirectory).toHaveBeenCalledWith('cache/Print');
  });

  it('deletes the partial file of a failed call', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('ENOSPC'));

    await expect(createDevicePdfPrinter().printToPdf(DOCUMENT)).rejects.toThrow('ENOSPC');

    expect(mockDeleteDirectory).toHaveBeenCalledWith('cache/Print');
  });

  it('keeps the file of a call that is still running', async () => {
    const pdfPrinter = createDevicePdfPrinter();
    jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));

    void pdfPrinter.printToPdf(DOCUMENT);
    await pdfPrinter.printToPdf(DOCUMENT);

    expect(mockDeleteDirectory).not.toHaveBeenCalled();
  });
});
