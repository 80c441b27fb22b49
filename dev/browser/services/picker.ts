import type { FilePicker, PickedFile } from '../../../src/services/files';

/** Systems label AIFF and M4A unevenly, so the extensions are named too. */
const ACCEPTED = 'audio/*,.mp3,.m4a,.wav,.aif,.aiff,.aifc';

const picked = new WeakMap<PickedFile, File>();

export function contentOf(source: PickedFile): File {
  return picked.get(source)!;
}

export function createPicker(): FilePicker {
  return {
    async pickAudio() {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: ACCEPTED, hidden: true });
      document.body.append(input);
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();

      const file = input.files?.[0];
      if (!file) {
        return null;
      }
      const source = { uri: file.name, name: file.name, size: file.size };
      picked.set(source, file);
      return source;
    },
  };
}
