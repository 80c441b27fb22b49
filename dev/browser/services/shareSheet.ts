import type { ShareSheet } from '../../../src/services/system';

/** Desktop Chromium has no share sheet on every system, so the chart downloads. */
export function createShareSheet(): ShareSheet {
  return {
    async share({ fileName, text }) {
      const link = document.createElement('a');
      link.download = fileName;
      // With a text type, Chromium would add .txt to a ChordPro file's name.
      link.href = URL.createObjectURL(
        new Blob([text], { type: 'application/octet-stream' }),
      );
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
