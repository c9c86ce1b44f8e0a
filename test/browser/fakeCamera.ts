import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import bwip from 'bwip-js';
import sharp from 'sharp';

const WIDTH = 1280;
const HEIGHT = 720;

/** Chromium plays a Y4M file as its camera, and reads it anew each time the camera starts. */
export function fakeCamera() {
  const folder = mkdtempSync(path.join(tmpdir(), 'unbolt-camera-'));
  const file = path.join(folder, 'view.y4m');
  return {
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],

    /** A tag held a little askew and out of focus. */
    async show(text, bcid = 'code128') {
      const tag = await bwip.toBuffer({
        bcid,
        text,
        scale: 4,
        padding: 12,
        backgroundcolor: 'FFFFFF',
      });
      const background = '#777777';
      const askew = sharp(tag).rotate(4, { background }).blur(0.8);
      const brightness = await sharp({
        create: { width: WIDTH, height: HEIGHT, channels: 3, background },
      })
        .composite([{ input: await askew.toBuffer() }])
        .extractChannel(0)
        .raw()
        .toBuffer();
      const noColour = Buffer.alloc(brightness.length / 2, 128);
      const head = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
      writeFileSync(
        `${file}.next`,
        Buffer.concat([Buffer.from(head), brightness, noColour]),
      );
      renameSync(`${file}.next`, file);
    },

    remove: () => rmSync(folder, { recursive: true }),
  };
}
