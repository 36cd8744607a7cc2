// Writes src/widget/images. Run `npm run icons` after changing the dial.
import { Resvg } from '@resvg/resvg-js';
import { sectorPath, SPOON_PATH, trigramPath } from '@/components/ui/dialShapes';
import { DIAL, RADII } from '@/constants/tokens';
import { bearingOf, DIRECTIONS, TRIGRAMS, type Direction } from '@/lib/directions';
import { DIAL_IMAGE_PREFIX, REFERENCE_DIMENSIONS, WIDGET_SIZES } from '@/widget/constants';
import { getWidgetContent, type DayContent } from '@/widget/content';
import { getWidgetStyle } from '@/widget/style';
import { writeIfChanged } from '../../scripts/writeIfChanged';

const PIXEL_RATIO = 3;
const DIAL_SIZE = 96;
const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf');
const sample = getWidgetContent('2027-01-08T12:00', 'zh-Hant') as DayContent;
const { colors, panelGradient } = getWidgetStyle('paper', 'zh-Hant');

function drawDisc(radius: number, finish: 'lacquer' | 'mirror'): string {
  const [light, dark] = DIAL[finish];
  return `
    <radialGradient id="${finish}" cx="35%" cy="30%" r="80%">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
    </radialGradient>
    <circle r="${radius}" fill="url(#${finish})"/>`;
}

/** The SVG equivalent of the MiniDial component. */
function drawDial(direction: Direction, x: number, y: number, size: number): string {
  const bearing = bearingOf(direction);
  const trigrams = TRIGRAMS.map((trigram, index) => {
    const fill = index * 45 === bearing ? DIAL.onTarget : DIAL.engraving;
    return `<path d="${trigramPath(trigram, 10, 25.2)}" transform="rotate(${index * 45})" fill="${fill}"/>`;
  });
  return `
    <svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="-36 -36 72 72">
      ${drawDisc(35, 'lacquer')}
      <path d="${sectorPath(bearing, 45, 22, 35)}" fill="${DIAL.target}"/>
      <circle r="35" fill="none" stroke="${DIAL.engraving}"/>
      ${trigrams.join('')}
      ${drawDisc(22, 'mirror')}
      <g transform="rotate(${bearing}) scale(${22 / 57})">
        <path d="${SPOON_PATH}" fill="${DIAL.spoon}"/>
        <ellipse cy="17" rx="10.5" ry="15.5" fill="${DIAL.spoonHollow}"/>
      </g>
    </svg>`;
}

function drawText(text: string, x: number, y: number, fontSize: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${fill}">${text}</text>`;
}

function writeImage(name: string, width: number, height: number, body: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: PIXEL_RATIO },
    font: { loadSystemFonts: false, fontFiles: [FONT_PATH] },
  }).render();
  writeIfChanged(`src/widget/images/${name}.png`, image.asPng());
}

/** Static illustrations for Android's widget picker. */
const PICKER_PREVIEWS = {
  small: `
    ${drawText(sample.small.caption, 14, 32, 14, colors.soft)}
    ${drawText(sample.small.direction, 14, 68, 32, colors.accent)}
    ${drawDial(sample.direction, 84, 16, 60)}
    <rect x="14" y="88" width="130" height="1" fill="${colors.line}"/>
    ${drawText(sample.small.lunarDate, 14, 119, 20, colors.text)}
    ${drawText(sample.small.solarDate, 14, 140, 14, colors.soft)}`,
  medium: `
    <linearGradient id="panel" x2="0" y2="1">
      <stop stop-color="${panelGradient[0]}"/><stop offset="1" stop-color="${panelGradient[1]}"/>
    </linearGradient>
    <rect width="112" height="158" fill="url(#panel)"/>
    ${drawDial(sample.direction, 8, 31, DIAL_SIZE)}
    ${drawText(sample.medium.header, 126, 29, 14, colors.soft)}
    ${drawText(sample.medium.caption, 126, 61, 26, colors.text)}
    ${drawText(sample.medium.direction, 184, 61, 26, colors.accent)}
    <rect x="126" y="75" width="198" height="1" fill="${colors.line}"/>
    <circle cx="138.5" cy="98" r="12.5" fill="${colors.seal}"/>
    ${drawText(sample.suitable.label, 131, 103.5, 15, colors.onSeal)}
    ${drawText(sample.suitable.text, 159, 104, 17, colors.text)}
    <rect x="127" y="119" width="23" height="23" rx="6" fill="none" stroke="${colors.soft}" stroke-width="1.5"/>
    ${drawText(sample.avoid.label, 131, 136, 15, colors.text)}
    ${drawText(sample.avoid.text, 159, 137, 17, colors.text)}`,
};

for (const direction of DIRECTIONS) {
  const dial = drawDial(direction, 0, 0, DIAL_SIZE);
  writeImage(DIAL_IMAGE_PREFIX + direction, DIAL_SIZE, DIAL_SIZE, dial);
}

for (const size of WIDGET_SIZES) {
  const { width, height } = REFERENCE_DIMENSIONS[size];
  const card = `<rect width="${width}" height="${height}" rx="${RADII.sheet}" fill="${colors.raised}"/>`;
  const body = `<clipPath id="card">${card}</clipPath><g clip-path="url(#card)">${card}${PICKER_PREVIEWS[size]}</g>`;
  writeImage(`preview-${size}`, width, height, body);
}
