import type { RejectReason } from '../../../types/api';

export const reasonsByCommonNote = {
  pageCutOff: 'needs_more_info',
  hardToRead: 'needs_more_info',
  tooOld: 'invalid_document',
  nameMissing: 'invalid_document',
  addressDiffers: 'address_mismatch',
} as const satisfies Record<string, RejectReason>;

export type CommonNote = keyof typeof reasonsByCommonNote;

export const commonNotes = Object.keys(reasonsByCommonNote) as CommonNote[];

/** Appends `text` as a paragraph, or removes it if `note` has it unedited. The rest of `note` is kept. */
export function toggleCommonText(note: string, text: string): string {
  const parts = note.includes(text) ? note.split(text) : [note, text];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join('\n\n');
}
