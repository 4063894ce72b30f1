import { format } from 'date-fns/format';

import type { Bank, BankContent } from '@/domain/bank';
import { formatPatternAddress } from '@/domain/pattern';
import { encodeMidiArchive } from '@/formats/midiArchive';
import { encodeMidiFile, type MidiFileOptions } from '@/formats/midiFile';
import { encodeSeqFile } from '@/formats/seqFile';
import { encodeSqsFile } from '@/formats/sqsFile';

import type { ExportedFile } from '../FileExchange';
import { createFileName } from './fileNames';

export type ExportRequest =
  | { readonly kind: 'bankSqs' | 'bankMidi' }
  | { readonly kind: 'patternSeq' | 'patternMidi'; readonly patternIndex: number };

export type NamedContent = Pick<Bank, 'name'> & BankContent;

/** SynthTribe's formats have no registered MIME type. */
const BINARY_MIME_TYPE = 'application/octet-stream';

export function createExportedFile(
  request: ExportRequest,
  content: NamedContent,
  midiOptions: MidiFileOptions,
): ExportedFile {
  switch (request.kind) {
    case 'bankSqs':
      return {
        name: createFileName(content.name, 'sqs'),
        mimeType: BINARY_MIME_TYPE,
        bytes: encodeSqsFile(content),
      };
    case 'bankMidi':
      return {
        name: createFileName(`${content.name} MIDI`, 'zip'),
        mimeType: 'application/zip',
        bytes: encodeMidiArchive(content.patterns, midiOptions),
      };
    case 'patternSeq':
      return {
        name: createPatternFileName(content, request.patternIndex, 'seq'),
        mimeType: BINARY_MIME_TYPE,
        bytes: encodeSeqFile(content, content.patterns[request.patternIndex]),
      };
    case 'patternMidi':
      return {
        name: createPatternFileName(content, request.patternIndex, 'mid'),
        mimeType: 'audio/midi',
        bytes: encodeMidiFile(content.patterns[request.patternIndex], midiOptions),
      };
  }
}

/** Names device content after the time of the read, so it is never mistaken for a saved bank. */
export function nameDeviceContent(content: BankContent, readDate: Date): NamedContent {
  return { ...content, name: `TD-3 ${format(readDate, 'yyyy-MM-dd HH.mm')}` };
}

function createPatternFileName(
  content: NamedContent,
  patternIndex: number,
  extension: string,
): string {
  return createFileName(`${content.name} ${formatPatternAddress(patternIndex)}`, extension);
}
