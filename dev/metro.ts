export const PREVIEW_URL = 'http://localhost:8081/preview.html';

/** Starts Metro for the phone and the preview, without contacting Expo's servers. */
export const METRO_COMMAND = {
    command: 'npx expo start --localhost --port 8081',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};
