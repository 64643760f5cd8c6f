import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Android's calendar apps import through ACTION_VIEW, so the share sheet (ACTION_SEND) does not list them.
const shareFile = (file, mimeType) =>
  Platform.OS === 'android'
    ? startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      })
    : shareAsync(file.uri, { mimeType, UTI: 'com.apple.ical.ics' });

export const createCalendarExportService = () => ({
  /** Shares an .ics file with other apps. `options` are those of `buildCalendarFile`. */
  async exportNotices(options) {
    // ical-generator calls the global `crypto.randomUUID` for every event, and Hermes has no such global.
    globalThis.crypto ??= {};
    globalThis.crypto.randomUUID ??= randomUUID;
    // A native bundle is one file, so an inline `require` is what keeps the library from running at launch.
    const { buildCalendarFile } = require('./calendarFile/buildCalendarFile');
    const { name, mimeType, text } = buildCalendarFile(options);
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareFile(file, mimeType);
    return 'SHARED';
  },
});
