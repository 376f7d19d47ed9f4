import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldMessage,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { isConnectionError, toApiError } from '../../services/api/api-error';
import { radii } from '../../themes';
import { ImportChanges } from './import/ImportChanges';
import { ImportInstructions } from './import/ImportInstructions';
import { ImportRefusal } from './import/ImportRefusal';
import { useInstitutionImport } from './import/useInstitutionImport';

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
      return (
        <SkeletonGroup>
          <Skeleton height={78} radius={radii.card} />
        </SkeletonGroup>
      );
    }
    return preview.error ? (
      <ImportRefusal error={preview.error} />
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
        {importCall.errorText ? (
          <FieldMessage message={importCall.errorText} />
        ) : null}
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
    <Screen
      scrollable={!result}
      isLocked={importCall.isRunning}
      header={
        <StackHeader
          title={file?.name ?? t('import.title')}
          onBack={navigation.goBack}
        />
      }
      footer={renderFooter()}
    >
      {renderContent()}
    </Screen>
  );
}
