import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { size: number; text: () => Promise<string> };

// In points. iOS ignores the page's own @page margin.
const LETTER = { width: 612, height: 792, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export async function shareText(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = await printToFileAsync({ html, ...LETTER });
  const file = new File(Paths.cache, name);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return picked && new File(picked.uri);
}
