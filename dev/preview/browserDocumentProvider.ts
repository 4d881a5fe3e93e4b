import type { DocumentProvider } from '../device';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Replaces Android's document screens with the browser's file chooser and downloads. */
export const browserDocumentProvider: DocumentProvider = {
  async pickDocument() {
    const file = await chooseFile();
    return file ? { text: await file.text(), byteCount: file.size } : 'cancelled';
  },

  saveDocument({ fileName, text }) {
    const link = document.createElement('a');
    link.href = `data:application/octet-stream,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
  },
};
