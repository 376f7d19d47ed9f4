import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  Button,
  DiscardGuard,
  ErrorState,
  FieldMessage,
  Screen,
  StackHeader,
} from '../../components';
import { StaleDataBanner } from '../../components/request';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/api-error';
import { ButtonRow } from './ButtonRow';
import { ApproveDialog } from './review/ApproveDialog';
import { DecisionResult } from './review/DecisionResult';
import { NextRequestButton } from './review/NextRequestButton';
import { RejectSheet } from './review/RejectSheet';
import { ReleaseAction } from './review/ReleaseAction';
import { ReviewSections } from './review/ReviewSections';
import { ReviewSkeleton } from './review/ReviewSkeleton';
import { ReviewStatus } from './review/ReviewStatus';
import { useReview } from './review/useReview';

export function ReviewRequestScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewRequest'>) {
  const { t } = useTranslation('admin');
  const { requestId } = route.params;
  // A modal would stay above a screen that a tapped notification opens.
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { getErrorText } = useErrorText();
  const { request, state, error, refetch, startReview, isOpening, openError } =
    useReview(requestId);
  const refreshControlProps = usePullToRefresh(refetch);
  const [overlay, setOverlay] = useState<'approve' | 'reject'>();
  const [decidedVersion, setDecidedVersion] = useState<number>();
  const [hasUnsentNote, setHasUnsentNote] = useState(false);
  const [isReleased, setIsReleased] = useState(false);

  // An effect, so that the guard has been lifted before the screen is left.
  useEffect(() => {
    if (isReleased && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isReleased, navigation]);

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
  const isJustDecided =
    state === 'decided' && request.version === decidedVersion;
  const isRequesterDeleted = request.review?.requesterDeleted;
  if (isJustDecided && !isRequesterDeleted) {
    return <DecisionResult request={request} />;
  }

  const isDecidable = state === 'assignedToMe' || state === 'unassigned';
  const closeOverlay = () => setOverlay(undefined);
  const showResult = () => {
    closeOverlay();
    setHasUnsentNote(false);
    setDecidedVersion(request.version);
  };

  function renderFooter() {
    if (state === 'decided' && !isJustDecided) {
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
    if (!isDecidable) {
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
              isRequesterDeleted
                ? t('review.deletedUser')
                : request.requesterName
            }
            onBack={navigation.goBack}
            right={
              state === 'assignedToMe' && (
                <ReleaseAction
                  requestId={requestId}
                  hasUnsentNote={hasUnsentNote}
                  onReleased={() => setIsReleased(true)}
                />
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
      {isFocused && overlay === 'approve' && (
        <ApproveDialog
          request={request}
          onClose={closeOverlay}
          onApproved={showResult}
        />
      )}
      <RejectSheet
        request={request}
        visible={isFocused && overlay === 'reject'}
        onClose={closeOverlay}
        onNoteChange={note => setHasUnsentNote(note.trim() !== '')}
        onRejected={showResult}
      />
      <DiscardGuard
        hasUnsavedText={hasUnsentNote && isDecidable && !isReleased}
        message={t('reject.discard')}
      />
    </Screen>
  );
}
