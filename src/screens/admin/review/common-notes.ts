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

/** Replaces the unedited common text in `note`, or else appends, so that nothing typed is lost. */
export function insertCommonText(
  note: string,
  text: string,
  commonTexts: string[],
): string {
  const previousText = commonTexts.find(candidate => note.includes(candidate));
  if (previousText) {
    return note.replace(previousText, () => text);
  }
  return note.trim() === '' ? text : `${note.trimEnd()}\n\n${text}`;
}
