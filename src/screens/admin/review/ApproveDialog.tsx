import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Checkbox,
  Dialog,
  FieldMessage,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormatters } from '../../../i18n';
import { useApproveRequestMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { formatStreet } from '../../../utils/address-format';
import { listCurrentInstitutions } from '../../../utils/request';

interface ApproveDialogProps {
  request: RequestDetail;
  onClose: () => void;
  onApproved: () => void;
}

export function ApproveDialog({
  request,
  onClose,
  onApproved,
}: ApproveDialogProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { formatDate } = useFormatters();
  const { getErrorText } = useErrorText();
  const [approveRequest, { error, isLoading }] = useApproveRequestMutation();
  const [isAttachChecked, setIsAttachChecked] = useState(false);
  const attachmentState = request.review?.attachmentState ?? 'not_ready';
  const canAttach = attachmentState === 'available';
  const attachDocuments = isAttachChecked && canAttach;
  const institutions = listCurrentInstitutions(request);
  const deactivatedNames = institutions
    .filter(({ active }) => !active)
    .map(({ name }) => name);

  async function confirmApproval() {
    const { data } = await approveRequest({
      id: request.id,
      expectedVersion: request.version,
      attachDocuments,
    });
    if (data) {
      onApproved();
    }
  }

  return (
    <Dialog
      visible
      onClose={onClose}
      icon={Send}
      title={t('approve.title', { count: institutions.length })}
      message={t('approve.message', {
        name: request.requesterName,
        street: formatStreet(request.newAddress),
        date: formatDate(request.effectiveDate),
      })}
    >
      {deactivatedNames.length > 0 && (
        <FieldMessage
          tone="warning"
          message={t('approve.deactivated', {
            count: deactivatedNames.length,
            names: deactivatedNames.join(', '),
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
      {error && <FieldMessage message={getErrorText(error)} />}
      <Button
        label={t('approve.action')}
        loading={isLoading}
        onPress={confirmApproval}
      />
      <Button
        variant="secondary"
        label={t('common:actions.cancel')}
        disabled={isLoading}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
