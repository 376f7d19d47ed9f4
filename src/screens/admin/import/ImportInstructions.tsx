import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components';
import { ImportFormat } from './ImportFormat';

export function ImportInstructions() {
  const { t } = useTranslation('admin');

  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('import.intro.title')}
        message={t('import.intro.message')}
        style={styles.intro}
      />
      <ImportFormat />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 0 },
});
