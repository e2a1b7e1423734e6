import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/adapters/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { contentType: 'application/zip', title: 'Study data', uri: 'file:///cache/export.zip' };

test('shares the file with its content type and title', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { dialogTitle: 'Study data', mimeType: 'application/zip' });
});

test('rejects when the file cannot be shared', async () => {
  shareAsync.mockRejectedValueOnce(new Error('File is not readable'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('File is not readable');
});
