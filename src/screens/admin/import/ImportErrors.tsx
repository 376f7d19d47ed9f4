import { useTranslation } from 'react-i18next';
import { Caption, Card, ErrorBanner, Typography } from '../../../components';
import { useErrorText } from '../../../hooks';
import { toApiError } from '../../../services/api/api-error';
import type { RowError } from '../../../types/api';
import { institutionCategories } from '../institutions/institution-schema';
import { ImportFormat } from './ImportFormat';

/** The server lists no more row errors than this. */
const MAX_ROW_ERRORS = 100;

export function ImportErrors({ error }: { error: unknown }) {
  const { t } = useTranslation('admin');
  const { getErrorText, getFieldErrorText } = useErrorText();
  const { code: errorCode, rowErrors = [] } = toApiError(error);

  // The server reports a column that is named twice as the first row error of `import_columns_missing`.
  const repeatedColumn =
    errorCode === 'import_columns_missing' ? rowErrors[0]?.column : undefined;

  function getRowErrorText(rowError: RowError): string {
    const { column, code, value, cause, earlierRow } = rowError;
    if (repeatedColumn) {
      return t('import.rowErrors.repeatedColumn');
    }
    if (cause) {
      return t(`import.rowErrors.causes.${cause}`);
    }
    if (code === 'required') {
      return t('import.rowErrors.required', { column });
    }
    if (code === 'invalid_characters' && value === '"') {
      return t('import.rowErrors.quotationMark');
    }
    if (code === 'duplicate') {
      return t('import.rowErrors.duplicate', { earlierRow });
    }
    if (code === 'invalid' && column === 'category') {
      return t('import.rowErrors.category', {
        categories: institutionCategories.join(', '),
      });
    }
    if (code === 'invalid' && column === 'email') {
      return t('form.emailInvalid');
    }
    return code === 'too_many'
      ? t('import.rowErrors.tooManyCells')
      : getFieldErrorText(code);
  }

  const isFileError =
    errorCode.startsWith('import_') || errorCode.startsWith('file_');

  return (
    <>
      <ErrorBanner
        message={
          repeatedColumn
            ? t('import.columnNamedTwice', { column: repeatedColumn })
            : getErrorText(error)
        }
      />
      {isFileError && (
        <Typography color="secondary">{t('import.correctFile')}</Typography>
      )}
      {rowErrors.length >= MAX_ROW_ERRORS && (
        <Typography color="secondary">
          {t('import.rowErrors.truncated', { limit: MAX_ROW_ERRORS })}
        </Typography>
      )}
      {isFileError && rowErrors.length === 0 && <ImportFormat />}
      {rowErrors.map((rowError, index) => (
        <Card key={index} stripe="danger">
          <Caption>
            {t('import.rowErrors.position', {
              row: rowError.row,
              column: rowError.column,
            })}
          </Caption>
          {rowError.value ? (
            <Typography variant="medium">{rowError.value}</Typography>
          ) : null}
          <Caption color="danger">{getRowErrorText(rowError)}</Caption>
        </Card>
      ))}
    </>
  );
}
