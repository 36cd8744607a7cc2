import { ELEMENTS, type Element, type Nayin } from '../calendar';
import { mod } from '../numbers';

const COLOURS = {
  木: ['綠', '青'],
  火: ['紅', '紫'],
  土: ['黃', '棕'],
  金: ['白', '金'],
  水: ['黑', '藍'],
} as const;
export type Colour = (typeof COLOURS)[Element][number];

/** A 納音 ends in its element: 路旁土 is earth. */
export function elementOfNayin(nayin: Nayin): Element {
  return nayin.slice(-1) as Element;
}

export function feederOf(element: Element): Element {
  return ELEMENTS[mod(ELEMENTS.indexOf(element) - 1, 5)];
}

export function coloursOf(element: Element): Colour[] {
  return [...COLOURS[element]];
}
