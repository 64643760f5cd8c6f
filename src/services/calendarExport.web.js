// Safari reads the address only after the user confirms the download.
const URL_LIFETIME_MS = 60_000;

export const createCalendarExportService = () => ({
  /** Downloads an .ics file. `options` are those of `buildCalendarFile`. */
  async exportNotices(options) {
    const { buildCalendarFile } = await import('./calendarFile/buildCalendarFile');
    const { name, mimeType, text } = buildCalendarFile(options);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
    return 'DOWNLOADED';
  },
});
