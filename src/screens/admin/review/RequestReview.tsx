import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  Button,
  ErrorState,
  FieldMessage,
  Screen,
  StackHeader,
} from '../../../components';
import { StaleDataBanner } from '../../../components/request';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { isAccessError } from '../../../services/api/api-error';
import { ButtonRow } from '../ButtonRow';
import { ApproveDialog } from './ApproveDialog';
import { DecisionResult } from './DecisionResult';
import { NextRequestButton } from './NextRequestButton';
import { RejectSheet } from './RejectSheet';
import { ReleaseAction } from './ReleaseAction';
import { ReviewSections } from './ReviewSections';
import { ReviewSkeleton } from './ReviewSkeleton';
import { ReviewStatus } from './ReviewStatus';
import { useReview } from './useReview';

export function RequestReview({ requestId }: { requestId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { getErrorText } = useErrorText();
  const { request, state, error, refetch, startReview, isOpening, openError } =
    useReview(requestId);
  const refreshControlProps = usePullToRefresh(refetch);
  const [overlay, setOverlay] = useState<'approve' | 'reject'>();
  const [decidedVersion, setDecidedVersion] = useState<number>();

  if (!request || !state) {
    return (
      <Screen
        header={
          <StackHeader title={t('review.title')} onBack={navigation.goBack} />
        }
      >
        {error ? (
          <ErrorState
            message={getErrorText(error)}
            onRetry={isAccessError(error) ? undefined : refetch}
          />
        ) : (
          <ReviewSkeleton />
        )}
      </Screen>
    );
  }
  if (state === 'decided' && request.version === decidedVersion) {
    return <DecisionResult request={request} />;
  }

  const closeOverlay = () => setOverlay(undefined);
  const showResult = () => {
    closeOverlay();
    setDecidedVersion(request.version);
  };

  function renderFooter() {
    if (state === 'decided') {
      return null;
    }
    if (state === 'unassigned' && !isOpening) {
      return (
        <>
          {openError && <FieldMessage message={getErrorText(openError)} />}
          <Button
            icon={Eye}
            label={t('review.start')}
            disabled={!isOnline}
            onPress={startReview}
          />
        </>
      );
    }
    if (state !== 'assignedToMe' && state !== 'unassigned') {
      return <NextRequestButton />;
    }
    const isDisabled = !isOnline || state === 'unassigned';
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('reject.action')}
          disabled={isDisabled}
          onPress={() => setOverlay('reject')}
        />
        <Button
          icon={Check}
          label={t('approve.action')}
          disabled={isDisabled}
          onPress={() => setOverlay('approve')}
        />
      </ButtonRow>
    );
  }

  return (
    <Screen
      header={
        <>
          <StackHeader
            title={
              request.review?.requesterDeleted
                ? t('review.deletedUser')
                : request.requesterName
            }
            onBack={navigation.goBack}
            right={
              state === 'assignedToMe' && (
                <ReleaseAction requestId={requestId} />
              )
            }
          />
          <StaleDataBanner error={error} onRetry={refetch} />
        </>
      }
      footer={renderFooter()}
      refreshControl={<RefreshControl {...refreshControlProps} />}
    >
      <ReviewStatus request={request} state={state} isOpening={isOpening} />
      <ReviewSections request={request} />
      {overlay === 'approve' && (
        <ApproveDialog
          request={request}
          onClose={closeOverlay}
          onApproved={showResult}
        />
      )}
      <RejectSheet
        request={request}
        visible={overlay === 'reject'}
        onClose={closeOverlay}
        onRejected={showResult}
      />
    </Screen>
  );
}
