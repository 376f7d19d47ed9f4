import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../hooks/useServices';
import { useImportInstitutionsMutation } from '../../../redux/api';
import { isOutcomeUnknown } from '../../../services/api/api-error';
import type { PickedFile } from '../../../services/pickers/types';
import type { ImportResult } from '../../../types/api';

/** Picks a spreadsheet, previews it with a dry run, and then imports the same file. */
export function useInstitutionImport() {
  const { t } = useTranslation('admin');
  const { pickers, files } = useServices();
  const showToast = useToast();
  const [file, setFile] = useState<PickedFile>();
  const [appliedResult, setAppliedResult] = useState<ImportResult>();
  const [previewFile, preview] = useImportInstitutionsMutation();
  const [importFile] = useImportInstitutionsMutation();
  // After a lost response, a second dry run without changes proves that the import was applied.
  const [verifyFile, verification] = useImportInstitutionsMutation();

  const importCall = useServerCall<ImportResult>({
    isApplied: verification.data?.changes.length === 0,
    onSuccess(result) {
      // A retry of an applied import finds no changes, so the preview describes what happened.
      const isReplay =
        !verification.isUninitialized && result?.changes.length === 0;
      setAppliedResult(result && !isReplay ? result : preview.data);
    },
    onError(error) {
      if (file && isOutcomeUnknown(error)) {
        verifyFile({ file, dryRun: true });
      }
    },
  });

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
    const result = await pickers.pickSpreadsheet().catch(() => undefined);
    if (result?.status === 'picked') {
      setFile(result.file);
      setAppliedResult(undefined);
      verification.reset();
      importCall.clearError();
      await previewFile({ file: result.file, dryRun: true });
    } else if (result?.status !== 'cancelled') {
      showToast(t('import.pickerFailed'), 'danger');
    }
  }

  return {
    file,
    preview,
    importCall,
    appliedResult,
    chooseFile,
    retryPreview: () => file && previewFile({ file, dryRun: true }),
    confirmImport: () =>
      file && importCall.runCall(() => importFile({ file, dryRun: false })),
  };
}
