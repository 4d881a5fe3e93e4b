import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { OpenDocumentResult } from '../../src/shared/platform';
import type { FakeActivityManager } from './FakeActivityManager';

/** `byteCount` defaults to the UTF-8 size of `text`. */
export type PickedDocument = { text: string; byteCount?: number } | 'cancelled';

export interface SavedDocument {
  fileName: string;
  text: string;
}

/** Handles the document screen when no next document is set. */
export interface DocumentProvider {
  pickDocument(): Promise<PickedDocument>;
  saveDocument(savedDocument: SavedDocument): void;
}

export class FakeDocumentPicker {
  /** Consumed by the next document screen. `'cancelled'` also cancels a save. */
  nextDocument: PickedDocument | null = null;
  lastSavedDocument: SavedDocument | null = null;

  constructor(
    private readonly activityManager: FakeActivityManager,
    private readonly provider?: DocumentProvider,
  ) {}

  async openDocument(maxBytes: number): Promise<OpenDocumentResult> {
    this.activityManager.openSystemScreen('documentPicker');
    const picked = this.takeNextDocument() ?? (await this.provider?.pickDocument()) ?? 'cancelled';
    this.activityManager.resumeApp();
    if (picked === 'cancelled') {
      return { status: 'cancelled' };
    }
    const byteCount = picked.byteCount ?? utf8ToBytes(picked.text).length;
    return byteCount > maxBytes ? { status: 'tooLarge' } : { status: 'opened', text: picked.text };
  }

  saveDocument(fileName: string, text: string): boolean {
    this.activityManager.openSystemScreen('documentPicker');
    const nextDocument = this.takeNextDocument();
    this.activityManager.resumeApp();
    if (nextDocument === 'cancelled') {
      return false;
    }
    this.lastSavedDocument = { fileName, text };
    if (nextDocument === null) {
      this.provider?.saveDocument(this.lastSavedDocument);
    }
    return true;
  }

  private takeNextDocument(): PickedDocument | null {
    const { nextDocument } = this;
    this.nextDocument = null;
    return nextDocument;
  }
}
