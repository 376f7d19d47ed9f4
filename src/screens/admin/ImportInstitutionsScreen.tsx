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
import { useErrorText } from '../../hooks/useErrorText';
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
  const { getErrorText } = useErrorText();
  const { file, preview, outcome, chooseFile, retryPreview, confirmImport } =
    useInstitutionImport();
  const result = outcome.data ?? preview.data;
  const changeCount = preview.data?.changes.length ?? 0;

  function renderContent() {
    if (result) {
      return (
        <ImportChanges
          key={outcome.status}
          result={result}
          isApplied={outcome.isSuccess}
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
    if (outcome.isSuccess) {
      return (
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      );
    }
    const canRetry =
      isConnectionError(preview.error) ||
      (preview.isError && toApiError(preview.error).code === 'internal');
    return (
      <>
        {outcome.error && (
          <FieldMessage message={getErrorText(outcome.error)} />
        )}
        {changeCount > 0 && (
          <Button
            label={t('import.confirm', {
              count: changeCount,
              formattedCount: formatNumber(changeCount),
            })}
            loading={outcome.isLoading}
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
          disabled={outcome.isLoading}
          onPress={chooseFile}
        />
      </>
    );
  }

  return (
    <Screen
      scrollable={!result}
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
