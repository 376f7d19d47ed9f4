import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  Caption,
  ErrorState,
  LinkButton,
  RowGroup,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import { StaleDataBanner } from '../../components/request';
import { useErrorText } from '../../hooks/useErrorText';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSignedInUser } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { useListSessionsInfiniteQuery } from '../../redux/api';
import { radii } from '../../themes';
import { DetailRow } from './DetailRow';
import { DeviceList } from './DeviceList';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation('devices');
  const { getErrorText } = useErrorText();
  const { email, role } = useSignedInUser();
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } =
    useListSessionsInfiniteQuery(undefined, {
      refetchOnMountOrArgChange: true,
    });
  const refreshProps = usePullToRefresh(refetch);
  const isAdmin = role === 'admin';

  function renderDevices() {
    if (data) {
      return (
        <>
          <DeviceList
            sessions={data.pages.flatMap(page => page.items)}
            onShowMore={hasNextPage ? fetchNextPage : undefined}
          />
          <Caption>{t(isAdmin ? 'adminNote' : 'note')}</Caption>
        </>
      );
    }
    return error && !isFetching ? (
      <ErrorState message={getErrorText(error)} onRetry={refetch} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={136} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('title')} onBack={navigation.goBack} />
          {data && <StaleDataBanner error={error} onRetry={refetch} />}
        </>
      }
      refreshControl={<RefreshControl {...refreshProps} />}
    >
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
      {renderDevices()}
    </Screen>
  );
}
