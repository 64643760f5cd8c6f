import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const createCalendarExportService = () => ({
  /** Offers an .ics file through the share sheet. `options` are those of `buildCalendarFile`. */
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
    await shareAsync(file.uri, { mimeType, UTI: 'com.apple.ical.ics' });
    return 'SHARED';
  },
});
