import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useImportInstitutionsMutation } from '../../../redux/api';
import type { PickedFile } from '../../../services/pickers/types';

/** Picks a CSV file, previews it with a dry run, and then imports the same file. */
export function useInstitutionImport() {
  const { t } = useTranslation('admin');
  const { pickers, files } = useServices();
  const showToast = useToast();
  const [file, setFile] = useState<PickedFile>();
  const [previewFile, preview] = useImportInstitutionsMutation();
  const [importFile, outcome] = useImportInstitutionsMutation();

  useEffect(
    () => () => {
      if (file) {
        // The system clears a temporary copy that cannot be removed here.
        files.discardPickedFile(file).catch(() => {});
      }
    },
    [file, files],
  );

  async function chooseFile() {
    const result = await pickers.pickCsvFile().catch(() => undefined);
    if (result?.status === 'picked') {
      setFile(result.file);
      outcome.reset();
      await previewFile({ file: result.file, dryRun: true });
    } else if (result?.status !== 'cancelled') {
      showToast(t('import.pickerFailed'), 'danger');
    }
  }

  return {
    file,
    preview,
    outcome,
    chooseFile,
    retryPreview: () => file && previewFile({ file, dryRun: true }),
    confirmImport: () => file && importFile({ file, dryRun: false }),
  };
}
