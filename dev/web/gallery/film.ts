import type * as Mediabunny from 'mediabunny';

/**
 * A real video of a running clock, with a hum. It imports nothing, so that a
 * browser journey can run it in a page of the production build.
 */
export async function film(library: typeof Mediabunny, seconds: number) {
  // A long one is small and jerky, to be quick to make.
  const [width, perSecond] = seconds > 60 ? [160, 0.5] : [1440, 5];
  const height = (width * 9) / 16;
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  const quality = new library.Quality('high');
  const picture = new library.CanvasSource(canvas, { codec: 'vp8', quality });
  const sound = new library.AudioBufferSource({ codec: 'opus', quality });
  const target = new library.BufferTarget();
  const format = new library.WebMOutputFormat();
  const output = new library.Output({ format, target });
  output.addVideoTrack(picture, { frameRate: perSecond });
  output.addAudioTrack(sound);
  await output.start();

  const hum = new AudioBuffer({ length: 48_000, sampleRate: 48_000 });
  hum.copyToChannel(
    hum.getChannelData(0).map((_, at) => Math.sin(at / 50) / 10),
    0,
  );
  await sound.add(hum);
  sound.close();

  pen.font = `bold ${height / 3}px sans-serif`;
  pen.textAlign = 'center';
  for (let frame = 0; frame < seconds * perSecond; frame++) {
    pen.fillStyle = `hsl(${210 + frame * 2} 45% 40%)`;
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = 'white';
    pen.fillText((frame / perSecond).toFixed(1), width / 2, height * 0.62);
    await picture.add(frame / perSecond, 1 / perSecond);
  }
  await output.finalize();
  return new File([target.buffer ?? ''], `clock-${seconds}s.webm`, {
    type: 'video/webm',
  });
}
