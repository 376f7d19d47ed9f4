import { useTranslation } from 'react-i18next';
import type { Language } from '../../../i18n';
import type { ProofCheck } from '../../../types/api';

/** Returns a rejection note in `language` that names the differences of `check`, or '' if it has none. */
export function useDifferenceNote(
  check: ProofCheck | undefined,
  language: Language,
): string {
  const { t } = useTranslation('proof');

  if (!check?.differences.length) {
    return '';
  }
  // The note is stored and emailed, so its values get no bidirectional isolates.
  const options = { lng: language, interpolation: { escapeValue: false } };
  const sentences = check.differences.map(({ typed, read }) =>
    t(typed ? 'rejectionNote.difference' : 'rejectionNote.omission', {
      ...options,
      typed,
      read,
    }),
  );
  return [...sentences, t('rejectionNote.instruction', options)].join(' ');
}
