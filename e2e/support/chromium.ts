import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export function chromiumOptions() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROME_BIN ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('No Chrome or Chromium on PATH. Install one, or set CHROME_BIN.');
  return { executablePath, args: ['--disable-quic'] };
}
