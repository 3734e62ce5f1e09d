// Draws the files in dev/public/samples again: `npx tsx dev/samples/draw.ts`. Only this needs ffmpeg.
import {execFileSync} from 'node:child_process';
import {range} from 'es-toolkit';
import sharp, {type Sharp} from 'sharp';
import {drawPaperChart} from './paperChart';
import {inRoom} from './room';
import {
  CLIP,
  CLIP_FRAMES,
  CLIP_VIEWS,
  PHOTO_VIEWS,
  postureScene,
  samplePath,
  squatScene,
} from './scenes';

const picture = (svg: string): Sharp => sharp(Buffer.from(svg)).jpeg({quality: 84});

function encode(file: string, frames: Buffer[], perSecond: number): void {
  const input = `-y -loglevel error -f image2pipe -c:v mjpeg -framerate ${perSecond} -i -`;
  const output = '-c:v libvpx-vp9 -crf 38 -b:v 0 -cpu-used 4 -g 30 -pix_fmt yuv420p';
  execFileSync('ffmpeg', [...`${input} ${output}`.split(' '), samplePath(file)], {
    input: Buffer.concat(frames),
  });
}

await picture(drawPaperChart()).toFile(samplePath('chart.jpg'));

for (const visit of ['before', 'after'] as const) {
  for (const view of PHOTO_VIEWS)
    await picture(inRoom(postureScene(visit, view).svg)).toFile(samplePath(`${visit}-${view}.jpg`));
}

for (const view of CLIP_VIEWS) {
  const frames = await Promise.all(
    range(CLIP_FRAMES).map(frame =>
      picture(inRoom(squatScene(view, frame).svg))
        .resize(CLIP.width)
        .toBuffer(),
    ),
  );
  encode(`squat-${view}.webm`, frames, 30);
  if (view === 'front') encode('too-long.webm', frames.slice(0, 5), 0.25);
}
