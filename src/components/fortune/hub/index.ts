export { FortuneScreen } from './FortuneScreen';
export { EditProfileScreen, NewProfileScreen } from './ProfileScreens';
