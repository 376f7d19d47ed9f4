import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useRequestList } from '../../hooks';
import { useAppSelector } from '../../redux/hooks';

/** Warns that another request must be decided before this draft can be submitted. */
export function OpenRequestBanner() {
  const { t } = useTranslation('newRequest');
  const { openRequest } = useRequestList();
  const draftId = useAppSelector(state => state.draft.id);

  if (openRequest === undefined || openRequest.id === draftId) {
    return null;
  }
  return <Banner icon={Clock} tone="info" message={t('openRequest')} />;
}
