// Web gestures need no root view. Importing one would add Gesture Handler and Reanimated, a quarter
// of the script, to start-up; only the compass needs them.
export { Fragment as GestureRoot } from 'react';
