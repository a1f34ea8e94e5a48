import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../app-services';

/** A4 in points. iOS takes its margins from here and Android from the document's `@page` rule. */
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'reports');
}

export function removeSharedFiles(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    // The receiving app can read a file after the sheet closes, so it stays until the next export.
    removeSharedFiles();
    getDirectory().create();
    const file = new File(getDirectory(), fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
