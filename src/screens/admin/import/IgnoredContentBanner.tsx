import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { ImportResult } from '../../../types/api';

/** Names the columns and the sheets that the import does not read. */
export function IgnoredContentBanner({ result }: { result: ImportResult }) {
  const { t } = useTranslation('admin');
  const lines = (['ignoredColumns', 'ignoredSheets'] as const)
    .filter(key => result[key].length > 0)
    .map(key =>
      t(`import.${key}`, {
        count: result[key].length,
        names: result[key].join(', '),
      }),
    );

  return lines.length > 0 ? (
    <Banner icon={EyeOff} tone="info" message={lines.join('\n')} />
  ) : null;
}
