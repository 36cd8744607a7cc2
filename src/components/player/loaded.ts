// All that needs the audio library, behind one import(): split in two, the bundler would move
// what they share into the start-up script.
export { NowPlayingBar } from './NowPlayingBar';
export { PlayerScreen } from './PlayerScreen';
