import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  FieldMessage,
  IconButton,
  QueryPlaceholder,
  StackScreen,
} from '../../../components';
import {
  useDeferredGoBack,
  useErrorText,
  useIsOnline,
  useSignedInUser,
} from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { RequestFraudReports } from '../fraud/FraudReportCard';
import { ApproveDialog } from './ApproveDialog';
import { DecisionResult } from './DecisionResult';
import { NextRequestButton } from './NextRequestButton';
import { RecallSheet } from './RecallSheet';
import { RejectSheet } from './RejectSheet';
import { ReleaseSheet } from './ReleaseSheet';
import { ReviewSections } from './ReviewSections';
import { ReviewSkeleton } from './ReviewSkeleton';
import { ReviewStatus } from './ReviewStatus';
import { useReview } from './useReview';

export function ReviewRequestScreen({
  route,
}: RootScreenProps<'ReviewRequest'>) {
  const { t } = useTranslation('admin');
  const { requestId, isLinked } = route.params;
  const { id: adminId } = useSignedInUser();
  const isOnline = useIsOnline();
  const { getErrorText } = useErrorText();
  const { query, request, state, startReview, isOpening, openError } =
    useReview(requestId, isLinked);

  const [overlay, setOverlay] = useState<'approve' | 'reject' | 'release'>();
  const [decidedVersion, setDecidedVersion] = useState<number>();
  const [hasUnsentNote, setHasUnsentNote] = useState(false);
  const [isRecallOpen, setIsRecallOpen] = useState(false);
  const [isReleased, setIsReleased] = useState(false);

  // Only the assignee can approve, reject or release.
  if (overlay && state !== 'assignedToMe') {
    setOverlay(undefined);
  }

  useDeferredGoBack(isReleased);

  if (!request || !state) {
    return (
      <StackScreen title={t('review.title')}>
        <QueryPlaceholder query={query}>
          <ReviewSkeleton />
        </QueryPlaceholder>
      </StackScreen>
    );
  }
  const isJustDecided =
    state === 'decided' && request.version === decidedVersion;
  const isRequesterDeleted = request.review?.requesterDeleted;
  if (isJustDecided && !isRequesterDeleted) {
    return <DecisionResult request={request} />;
  }

  const isDecidable = state === 'assignedToMe' || state === 'unassigned';
  // The assignee of a decided request is the admin who decided it.
  const isAssignee = request.assignedAdminId === adminId;
  const fraudReports = request.fraudReports ?? [];
  const isApproved = request.status === 'approved';
  // An open report has its own Recall button.
  const hasRecallButton =
    isApproved &&
    !request.cancelledAt &&
    request.userId !== adminId &&
    !fraudReports.some(({ status }) => status === 'open');
  const closeOverlay = () => setOverlay(undefined);
  const showResult = () => {
    closeOverlay();
    setHasUnsentNote(false);
    setDecidedVersion(request.version);
  };

  function renderFooter() {
    if (state === 'decided' && !isJustDecided) {
      return (
        hasRecallButton && (
          <Button
            variant="secondary"
            icon={Ban}
            label={t('recall.action')}
            disabled={!isOnline}
            onPress={() => setIsRecallOpen(true)}
          />
        )
      );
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
      // With `isLinked`, the admin's unfinished review is below this screen, so no new request is offered.
      return !isLinked && <NextRequestButton />;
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
    <StackScreen
      title={
        isRequesterDeleted ? t('review.deletedUser') : request.requesterName
      }
      query={query}
      headerRight={
        state === 'assignedToMe' && (
          <IconButton
            icon={Ellipsis}
            label={t('release.menu')}
            onPress={() => setOverlay('release')}
          />
        )
      }
      footer={renderFooter()}
    >
      <ReviewStatus request={request} state={state} isOpening={isOpening} />
      <RequestFraudReports
        reports={fraudReports}
        onRecall={() => setIsRecallOpen(true)}
      />
      <ReviewSections request={request} />
      <ApproveDialog
        request={request}
        visible={overlay === 'approve'}
        isApplied={isAssignee && isApproved}
        onClose={closeOverlay}
        onApproved={showResult}
      />
      <ReleaseSheet
        requestId={requestId}
        visible={overlay === 'release'}
        isApplied={!isAssignee}
        hasUnsentRejection={hasUnsentNote}
        isGuarded={isDecidable && !isReleased}
        onClose={closeOverlay}
        onReleased={() => setIsReleased(true)}
      />
      {isApproved && (
        <RecallSheet
          requestId={requestId}
          referenceCode={request.referenceCode}
          visible={isRecallOpen}
          onClose={() => setIsRecallOpen(false)}
        />
      )}
      <RejectSheet
        request={request}
        visible={overlay === 'reject'}
        isApplied={isAssignee && request.status === 'rejected'}
        isNoteGuarded={hasUnsentNote && isDecidable && !isReleased}
        onClose={closeOverlay}
        onNoteChange={note => setHasUnsentNote(note.trim() !== '')}
        onRejected={showResult}
      />
    </StackScreen>
  );
}
