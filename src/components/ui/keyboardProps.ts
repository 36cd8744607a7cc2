/** Native platforms activate every role from a hardware keyboard without extra props. */
export const KEYBOARD_PROPS = {};
