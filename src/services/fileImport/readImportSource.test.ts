import { createPickedFile } from '@dev/fakes/blobFile';
import { readImportSource } from './readImportSource';

const createFile = (content: string, name = 'customers.csv') =>
  createPickedFile(name, new Blob([content]));

test('refuses a file over 50 MB without reading it', async () => {
  const file = { ...createFile(''), size: 50_000_001, readBytes: jest.fn() };
  await expect(readImportSource(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('accepts 100,000 rows', async () => {
  await expect(
    readImportSource(createFile(`Name\n${'Okoro\n'.repeat(100_000)}`)),
  ).resolves.toHaveProperty('format', 'csv');
});

test.each([
  ['100,001 rows', 'tooManyRows', createFile(`Name\n${'Okoro\n'.repeat(100_001)}`)],
  ['100,001 cards', 'tooManyRows', createFile('BEGIN:VCARD\n'.repeat(100_001))],
  ['1,001 columns', 'tooManyColumns', createFile(`Name${',x'.repeat(1000)}\nOkoro`)],
  ['an Excel workbook', 'spreadsheet', createFile('PK', 'Customers.XLSX')],
  ['an image', 'notText', createFile('PNG\0\0\0', 'photo.png')],
  ['an empty file', 'empty', createFile('')],
  ['a header without rows', 'empty', createFile('Name,Company\n')],
])('refuses %s', async (_description, code, file) => {
  await expect(readImportSource(file)).rejects.toMatchObject({ code });
});
