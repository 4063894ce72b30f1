import type { StepTable } from '@/domain/stepTable';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { PluginInstance } from './PluginInstance';
import {
  createProjectDocument,
  decodeProjectDocument,
  encodeProjectDocument,
  type ProjectDocument,
} from './projectDocument';

/** The state that the host saves for one instance. Every write to that state passes through here. */
export class PluginProject {
  /** The host's state cannot be read. Nothing is written over it until the user discards it. */
  readonly isDamaged: boolean;
  private document: ProjectDocument;

  constructor(private readonly instance: PluginInstance) {
    const text = instance.initialDocument;
    const document = text === null ? createProjectDocument() : decodeProjectDocument(text);
    this.isDamaged = instance.hasRefusedState || document === null;
    this.document = document ?? createProjectDocument();
  }

  getDocument(): ProjectDocument {
    return this.document;
  }

  updateDocument(changes: Partial<ProjectDocument>): void {
    if (this.isDamaged) return;
    this.document = { ...this.document, ...changes };
    this.instance.setDocument(encodeProjectDocument(this.document));
  }

  setStepTable(table: StepTable): void {
    if (!this.isDamaged) this.instance.setStepTable(table);
  }

  setMidiChannel(channel: number): void {
    if (!this.isDamaged) this.instance.setMidiChannel(channel);
  }

  /** Keeps the last readable bank, or starts an empty one. Create a new `PluginProject` next. */
  discardDamagedState(): void {
    this.instance.discardRefusedState();
    this.instance.setDocument(encodeProjectDocument(this.document));
  }

  /** After `listener` is called this object is outdated and its writes have no effect. */
  subscribeToRestore(listener: () => void): Unsubscribe {
    return this.instance.subscribeToRestore(listener);
  }
}
