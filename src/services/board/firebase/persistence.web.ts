// localStorage, which is where AsyncStorage keeps everything else in a browser.
export { browserLocalPersistence as persistence } from 'firebase/auth';
