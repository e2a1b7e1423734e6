import { shareAsync } from 'expo-sharing';

export const shareSheet = {
  /** `uri` is a file:// URI. Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile: ({ contentType, title, uri }) => shareAsync(uri, { dialogTitle: title, mimeType: contentType }),
};
