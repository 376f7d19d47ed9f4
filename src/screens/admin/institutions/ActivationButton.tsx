import CircleOff from 'lucide-react-native/icons/circle-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog, SubmitButton, useToast } from '../../../components';
import { useServerCall } from '../../../hooks';
import { useUpdateInstitutionMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { AdminInstitution } from '../../../types/api';

/** The screen holds this call, to lock itself while it runs. */
export function useReactivation(institution: AdminInstitution | undefined) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  return useServerCall({
    isApplied: institution?.active,
    onSuccess: () =>
      showToast(t('activation.reactivated', { name: institution?.name })),
  });
}

interface ActivationButtonProps {
  institution: AdminInstitution;
  reactivation: ReturnType<typeof useReactivation>;
}

/** Deactivates after a confirmation, and reactivates at once. */
export function ActivationButton({
  institution: { id, name, active },
  reactivation,
}: ActivationButtonProps) {
  const { t } = useTranslation('admin');
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateInstitution] = useUpdateInstitutionMutation();

  if (isConfirming && !active) {
    setIsConfirming(false);
  }

  return (
    <View style={styles.section}>
      <SubmitButton
        call={reactivation}
        variant="secondary"
        icon={active ? CircleOff : RotateCcw}
        label={t(active ? 'activation.deactivate' : 'activation.reactivate')}

        onPress={() =>
          active
            ? setIsConfirming(true)
            : reactivation.runCall(() =>
                updateInstitution({ id, active: true }),
              )
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        icon={CircleOff}
        tone="danger"
        title={t('activation.title', { name })}
        message={t('activation.message')}

        confirmLabel={t('activation.deactivate')}
        onConfirm={() => updateInstitution({ id, active: false })}
        isApplied={!active}
        successMessage={t('activation.deactivated', { name })}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** In points. The button ends the form, and this space lets it stay above its own toast. */
const TOAST_CLEARANCE = 64;

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: TOAST_CLEARANCE,
  },
});
