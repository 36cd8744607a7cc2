import type { KeyboardEvent } from 'react';

/** react-native-web handles Space only for buttons, not for switches, radios, checkboxes or tabs. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.currentTarget.tagName === 'BUTTON') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export const KEYBOARD_PROPS = { onKeyDown: clickOnSpace };
