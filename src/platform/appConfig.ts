import Constants from 'expo-constants';

/** What the printed page's QR code holds. `app.config.js` sets it. */
export function readDownloadUrl(): string {
  return Constants.expoConfig?.extra?.downloadUrl;
}
