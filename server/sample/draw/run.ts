// Redraws server/sample/media. Needs ffmpeg, built with libx264 and librsvg. From the repository's root:
//   npx tsx server/sample/draw/run.ts
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { CLIP_SECONDS } from '../media';
import { clipFrame, CLIPS } from './clips';
import { drawPattern, PATTERNS, PICTURE_HEIGHT, PICTURE_WIDTH } from './pictures';

const MEDIA = resolve('server/sample/media');
const FRAME_RATE = 24;
/** Baseline H.264 in 4:2:0 plays on every phone, and with faststart it plays before it has all arrived. */
const PHONE_VIDEO = '-c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 25 -g 96 -movflags +faststart';

const scratch = mkdtempSync(join(tmpdir(), 'overlay-draw-'));
const fonts = join(scratch, 'fonts.conf');
writeFileSync(fonts, `<fontconfig><dir>${resolve('assets/fonts')}</dir><cachedir>${scratch}</cachedir></fontconfig>`);

function ffmpeg(options: string, output: string): void {
  const env = { ...process.env, FONTCONFIG_FILE: fonts };
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...options.split(' '), output], { cwd: scratch, env });
}

for (const [name, pattern] of Object.entries(PATTERNS)) {
  writeFileSync(join(scratch, 'pixels.rgb'), drawPattern(pattern));
  const input = `-f rawvideo -pix_fmt rgb24 -s ${PICTURE_WIDTH}x${PICTURE_HEIGHT} -i pixels.rgb`;
  ffmpeg(`${input} -pix_fmt yuvj420p -q:v 4`, join(MEDIA, `${name}.jpg`));
  ffmpeg(`${input} -vf scale=480:-1 -q:v 2`, `${name}.jpg`);
}

for (const [name, clip] of Object.entries(CLIPS)) {
  const picture = `data:image/jpeg;base64,${readFileSync(join(scratch, `${clip.picture}.jpg`), 'base64')}`;
  for (let frame = 0; frame < CLIP_SECONDS * FRAME_RATE; frame += 1) {
    writeFileSync(join(scratch, `${frame}.svg`), clipFrame(clip, picture, frame / FRAME_RATE));
  }
  ffmpeg(`-framerate ${FRAME_RATE} -i %d.svg ${PHONE_VIDEO}`, join(MEDIA, `${name}.mp4`));
}

rmSync(scratch, { recursive: true });
