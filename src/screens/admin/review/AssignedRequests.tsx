import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner, IconRow, RowGroup, Typography } from '../../../components';
import { useListAssignedRequestsQuery } from '../../../redux/api';

const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

/** The end of a run: says that nothing is waiting, and lists the requests that the admin still has in review. */
export function AssignedRequests({
  onOpen,
}: {
  onOpen: (requestId: string) => void;
}) {
  const { t } = useTranslation('admin');
  const { height } = useWindowDimensions();
  const { data, isError, refetch } = useListAssignedRequestsQuery();
  const items = data?.items ?? [];

  if (isError) {
    return (
      <Banner
        icon={Eye}
        tone="warning"
        message={t('next.assignedFailed')}
        onPress={refetch}
      />
    );
  }
  return (
    <>
      <Typography
        role="status"
        variant="caption"
        color="secondary"
        align="center"
      >
        {items.length > 0
          ? t('next.assignedCount', { count: items.length })
          : t(data ? 'next.queueEmpty' : 'next.checking')}
      </Typography>
      {items.length > 0 && (
        <ScrollView
          style={[
            styles.list,
            { maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION },
          ]}
        >
          <RowGroup>
            {items.map(({ id, requesterName, referenceCode }) => (
              <IconRow
                key={id}
                icon={Eye}
                label={requesterName}
                value={referenceCode}
                onPress={() => onOpen(id)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
