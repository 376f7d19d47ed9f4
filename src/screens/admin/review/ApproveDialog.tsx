import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Checkbox,
  ConfirmDialog,
  FieldMessage,
} from '../../../components';
import { usePeopleText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useApproveRequestMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { Institution, RequestDetail } from '../../../types/api';
import { formatStreet } from '../../../utils/address-format';
import { joinIsolated } from '../../../utils/bidi';
import {
  listCurrentInstitutions,
  listMemberNames,
} from '../../../utils/request';

interface ApproveDialogProps {
  request: RequestDetail;
  visible: boolean;
  /** Whether `request` shows this admin's approval. */
  isApplied: boolean;
  onClose: () => void;
  onApproved: () => void;
}

export function ApproveDialog({
  request,
  visible,
  isApplied,
  onClose,
  onApproved,
}: ApproveDialogProps) {
  const { t } = useTranslation('admin');
  const { formatDate } = useFormatters();
  const { formatNames } = usePeopleText();
  const [approveRequest] = useApproveRequestMutation();
  const [isAttachChecked, setIsAttachChecked] = useState(false);
  const attachmentState = request.review?.attachmentState ?? 'not_ready';
  const canAttach = attachmentState === 'available';
  const attachDocuments = isAttachChecked && canAttach;
  const institutions = listCurrentInstitutions(request);
  const { requesterName, endDate, unlistedInstitutionNames = [] } = request;
  const memberNames = listMemberNames(request);
  const messageValues = {
    name: formatNames([requesterName, ...memberNames]),
    street: formatStreet(request.newAddress),
    period: t(endDate ? 'approve.temporaryPeriod' : 'approve.period', {
      date: formatDate(request.effectiveDate),
      endDate: endDate && formatDate(endDate),
    }),
  };

  function renderWarning(
    key: 'deactivated' | 'repeated',
    isAffected: (institution: Institution) => boolean | undefined,
  ) {
    const names = institutions.filter(isAffected).map(({ name }) => name);
    const message = t(`approve.${key}`, {
      count: names.length,
      names: joinIsolated(names),
    });
    return (
      names.length > 0 && <FieldMessage tone="warning" message={message} />
    );
  }

  function closeDialog() {
    setIsAttachChecked(false);
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      confirmLabel={t('approve.action')}
      onConfirm={() =>
        approveRequest({
          id: request.id,
          expectedVersion: request.version,
          attachDocuments,
        })
      }
      isApplied={isApplied}
      onSuccess={onApproved}
      onClose={closeDialog}
      icon={Send}
      title={t(
        request.correctsRequestId ? 'approve.correctionTitle' : 'approve.title',
        { count: institutions.length },
      )}
      message={t(
        memberNames.length > 0 ? 'approve.householdMessage' : 'approve.message',
        messageValues,
      )}
    >
      {renderWarning('deactivated', ({ active }) => !active)}
      {renderWarning('repeated', ({ id }) =>
        request.review?.repeatedInstitutionIds?.includes(id),
      )}
      {unlistedInstitutionNames.length > 0 && (
        <FieldMessage
          tone="neutral"
          message={t('approve.unlisted', {
            count: unlistedInstitutionNames.length,
            names: formatNames(unlistedInstitutionNames),
          })}
        />
      )}
      <Card style={styles.option}>
        <Checkbox
          label={t('approve.attach')}
          description={
            canAttach
              ? undefined
              : t(`approve.attachmentState.${attachmentState}`)
          }
          checked={attachDocuments}
          disabled={!canAttach}
          onChange={setIsAttachChecked}
        />
      </Card>
      {attachDocuments && memberNames.length > 0 && (
        <FieldMessage
          tone="warning"
          message={t('approve.householdAttachment')}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
