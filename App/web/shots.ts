import {
  refuseBroken,
  requirePhotoBytes,
  requirePhotoPixels,
  requirePhotoType,
  TYPE_BYTES,
} from '@unbolt/data/photos/file';
import type { Dimensions } from '@unbolt/data/photos/schema';
import { newId } from '@unbolt/data/records/record';

import { type Shot, SHOT_SIDE } from '@app/device/Shot';

import { linkPhoto } from './photoLinks';

/** An upright JPEG of an upload's size, turned clockwise by `degrees`. */
export async function shotOf(
  source: ImageBitmapSource,
  degrees = 0,
): Promise<Shot> {
  const image = await createImageBitmap(source);
  const scale = Math.min(1, SHOT_SIDE / Math.max(image.width, image.height));
  const across = Math.ceil(image.width * scale);
  const down = Math.ceil(image.height * scale);
  const [width, height] = degrees % 180 ? [down, across] : [across, down];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.translate(width / 2, height / 2);
  pen.rotate((degrees * Math.PI) / 180);
  pen.drawImage(image, -across / 2, -down / 2, across, down);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { id: newId(), uri: linkPhoto(jpeg), width, height };
}

/** From the header, without decoding a pixel. */
function measure(file: Blob): Promise<Dimensions> {
  const image = new Image();
  return new Promise<Dimensions>((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = reject;
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

export async function openFile(file: Blob): Promise<Shot> {
  requirePhotoBytes(file.size);
  requirePhotoType(
    new Uint8Array(await file.slice(0, TYPE_BYTES).arrayBuffer()),
  );
  requirePhotoPixels(await measure(file).catch(refuseBroken));
  return shotOf(file).catch(refuseBroken);
}
