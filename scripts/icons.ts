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

const PICTURES: [name: string, svg: string, width: number][] = [
  ['icon', icon, 1024],
  ['adaptive-background', hide(icon, 'mark'), 432],
  ['adaptive-foreground', scaled(mark, 0.7), 1024],
  ['splash', mark, 720],
  ['favicon', scaled(mark, 1.15), 96],
  ['notification', scaled(spoon, 2.2), 96],
];

for (const [name, svg, width] of PICTURES) {
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeIfChanged(`assets/icons/${name}.png`, picture.asPng());
}
