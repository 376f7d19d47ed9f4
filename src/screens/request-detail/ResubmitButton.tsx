import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useDraftActions } from '../../hooks/useDraftActions';
import type { RequestDetail } from '../../types/api';

/** Enabled offline too, since it only opens a draft. */
export function ResubmitButton({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const { startResubmission, dialog } = useDraftActions();

  return (
    <>
      <Button
        icon={Pencil}
        label={t('detail.resubmit')}
        onPress={() => startResubmission(request)}
      />
      {dialog}
    </>
  );
}
