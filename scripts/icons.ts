import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { writeIfChanged } from './writeIfChanged';

const icon = readFileSync('assets/icon.svg', 'utf8');
const hide = (svg: string, ...ids: string[]): string =>
  ids.reduce((rest, id) => rest.replace(`id="${id}"`, 'display="none"'), svg);
const scaled = (svg: string, scale: number): string =>
  svg.replace('translate(512 512)', `$& scale(${scale})`);

const mark = hide(icon, 'plate');
// Android draws a notification's icon from its alpha alone.
const spoon = hide(mark, 'disc', 'south', 'rings', 'trigrams').replace(/url\(#\w+\)/g, 'white');

const IMAGES: [outputPath: string, svg: string, width: number][] = [
  ['assets/icons/icon.png', icon, 1024],
  ['assets/icons/adaptive-background.png', hide(icon, 'mark'), 432],
  ['assets/icons/adaptive-foreground.png', scaled(mark, 0.7), 1024],
  ['assets/icons/splash.png', mark, 720],
  ['assets/icons/favicon.png', scaled(mark, 1.15), 96],
  ['assets/icons/notification.png', scaled(spoon, 2.2), 96],
  ['public/icons/icon-192.png', icon, 192],
  ['public/icons/icon-512.png', icon, 512],
  ['public/icons/maskable-512.png', scaled(icon, 0.85), 512],
];

for (const [outputPath, svg, width] of IMAGES) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeIfChanged(outputPath, image.asPng());
}
