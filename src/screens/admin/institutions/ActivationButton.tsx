import CircleOff from 'lucide-react-native/icons/circle-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, FieldMessage, useToast } from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useUpdateInstitutionMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { AdminInstitution } from '../../../types/api';

/** Deactivates after a confirmation, and reactivates at once. */
export function ActivationButton({
  institution: { id, name, active },
}: {
  institution: AdminInstitution;
}) {
  const { t } = useTranslation(['admin', 'common']);
  const showToast = useToast();
  const { getErrorText } = useErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateInstitution, { error, isLoading, reset }] =
    useUpdateInstitutionMutation();
  const errorMessage = error && <FieldMessage message={getErrorText(error)} />;

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  async function setActive(isActive: boolean) {
    const { data } = await updateInstitution({ id, active: isActive });
    if (data) {
      closeDialog();
      showToast(
        t(isActive ? 'activation.reactivated' : 'activation.deactivated', {
          name,
        }),
      );
    }
  }

  return (
    <View style={styles.section}>
      {!isConfirming && errorMessage}
      <Button
        variant="secondary"
        icon={active ? CircleOff : RotateCcw}
        label={t(active ? 'activation.deactivate' : 'activation.reactivate')}
        loading={isLoading}
        onPress={active ? () => setIsConfirming(true) : () => setActive(true)}
      />
      <Dialog
        visible={isConfirming}
        onClose={closeDialog}
        icon={CircleOff}
        tone="danger"
        title={t('activation.title', { name })}
        message={t('activation.message')}
      >
        {errorMessage}
        <Button
          variant="danger"
          label={t('activation.deactivate')}
          loading={isLoading}
          onPress={() => setActive(false)}
        />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={closeDialog}
        />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.md },
});
