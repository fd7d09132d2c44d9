/** By platform, for use inside a sentence. */
export const STORE_TITLES = { ios: 'the App Store', android: 'Google Play' };
