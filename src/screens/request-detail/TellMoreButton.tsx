import { usePreventRemove } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage } from '../../components';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RequestDetail } from '../../types/api';

export function TellMoreButton({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const isOnline = useIsOnline();
  const { changeMove, startingKind, startErrorText, dialog } =
    useDraftActions();
  const isCopying = startingKind !== undefined;
  // The copy ends by opening the form, which must not interrupt another screen.
  usePreventRemove(isCopying, () => {});

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={t('detail.tellMore')}
        loading={isCopying}
        disabled={!isOnline}
        onPress={() => changeMove('extension', request)}
      />
      {startErrorText && <FieldMessage message={startErrorText} />}
      {dialog}
    </>
  );
}
