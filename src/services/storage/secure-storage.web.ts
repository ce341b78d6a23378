// A browser has no keychain.
export { appStorage as secureStorage } from './app-storage';
