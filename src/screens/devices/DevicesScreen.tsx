import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  LinkButton,
  QueryPlaceholder,
  RowGroup,
  SectionTitle,
  SkeletonCards,
  StackScreen,
} from '../../components';
import { useSignedInUser } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { useListSessionsInfiniteQuery } from '../../redux/api';
import { DetailRow } from './DetailRow';
import { DeviceList } from './DeviceList';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation('devices');

  const { email, role } = useSignedInUser();
  const query = useListSessionsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const sessions = query.data?.pages.flatMap(page => page.items);
  const isAdmin = role === 'admin';

  return (
    <StackScreen title={t('title')} query={query}>
      <RowGroup>
        <DetailRow
          icon={AtSign}
          title={email}
          detail={t(isAdmin ? 'email.adminDetail' : 'email.detail')}
        >
          {!isAdmin && (
            <LinkButton
              label={t('email.change')}
              aria-label={t('change.title')}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
          )}
        </DetailRow>
      </RowGroup>
      <SectionTitle title={t('listTitle')} />
      {sessions ? (
        <>
          <DeviceList
            sessions={sessions}
            onShowMore={query.hasNextPage ? query.fetchNextPage : undefined}
          />
          <Caption>{t(isAdmin ? 'adminNote' : 'note')}</Caption>
        </>
      ) : (
        <QueryPlaceholder query={query}>
          <SkeletonCards heights={[136]} />
        </QueryPlaceholder>
      )}
    </StackScreen>
  );
}
