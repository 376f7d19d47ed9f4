import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldMessage,
  SkeletonCards,
  StackScreen,
  useToast,
} from '../../../components';
import { useServerCall, useServices } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';
import { useImportInstitutionsMutation } from '../../../redux/api';
import {
  isConnectionError,
  isOutcomeUnknown,
  toApiError,
} from '../../../services/api/api-error';
import type { PickedFile } from '../../../services/pickers/types';
import type { ImportResult } from '../../../types/api';
import { ImportChanges } from './ImportChanges';
import { ImportErrors } from './ImportErrors';
import { ImportInstructions } from './ImportFormat';

/** Picks a spreadsheet, previews it with a dry run, and then imports the same file. */
function useInstitutionImport() {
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

export function ImportInstitutionsScreen({
  navigation,
}: RootScreenProps<'ImportInstitutions'>) {
  const { t } = useTranslation(['admin', 'common']);
  const { formatNumber } = useFormatters();
  const {
    file,
    preview,
    importCall,
    appliedResult,
    chooseFile,
    retryPreview,
    confirmImport,
  } = useInstitutionImport();
  const result = appliedResult ?? preview.data;
  const isApplied = appliedResult !== undefined;
  const changeCount = preview.data?.changes.length ?? 0;

  function renderContent() {
    if (result) {
      return (
        <ImportChanges
          key={String(isApplied)}
          result={result}
          isApplied={isApplied}
        />
      );
    }
    if (preview.isLoading) {
      return <SkeletonCards heights={[78]} />;
    }
    return preview.error ? (
      <ImportErrors error={preview.error} />
    ) : (
      <ImportInstructions />
    );
  }

  function renderFooter() {
    if (isApplied) {
      return (
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      );
    }
    const canRetry =
      isConnectionError(preview.error) ||
      (preview.isError && toApiError(preview.error).code === 'internal');
    return (
      <>
        <FieldMessage message={importCall.errorText} />
        {changeCount > 0 && (
          <Button
            label={t('import.confirm', {
              count: changeCount,
              formattedCount: formatNumber(changeCount),
            })}
            loading={importCall.isRunning}
            onPress={confirmImport}
          />
        )}
        {canRetry && (
          <Button label={t('common:actions.retry')} onPress={retryPreview} />
        )}
        <Button
          variant={changeCount > 0 || canRetry ? 'secondary' : 'primary'}
          icon={FileUp}
          label={t(file ? 'import.chooseAnother' : 'import.choose')}
          loading={preview.isLoading}
          disabled={importCall.isRunning}
          onPress={chooseFile}
        />
      </>
    );
  }

  return (
    <StackScreen
      title={file?.name ?? t('import.title')}
      scrollable={!result}
      isLocked={importCall.isRunning}

      footer={renderFooter()}
    >
      {renderContent()}
    </StackScreen>
  );
}
