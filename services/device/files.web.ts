import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

export async function shareText(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

let printFrame: HTMLIFrameElement | undefined;

/** expo-print would print the screen, margin and all, so this prints a frame that holds only the document. */
export async function sharePdf(name: string, html: string): Promise<void> {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: html,
    ariaHidden: 'true',
    tabIndex: -1,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  printFrame = frame;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}
