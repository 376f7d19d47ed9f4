import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Button,
  Card,
  FieldMessage,
  IconDisc,
  TextField,
  Typography,
  useToast,
} from '../../../components';
import { categoryAppearances } from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { useServerCall } from '../../../hooks/useServerCall';
import { useFormatters } from '../../../i18n';
import { useReissueNoticeMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { MoveNotification } from '../../../types/api';
import {
  createLineSchema,
  findFieldError,
  MAX_CUSTOMER_REFERENCE_LENGTH,
} from '../../../utils/schemas';
import { normalizeLine } from '../../../utils/text';
import { useTextErrorTranslator } from '../../new-request/useTextErrorTranslator';

/** The heading does not scroll, and must leave room for the field above the keyboard. */
const MAX_HEADING_SCALE = 1.3;

const referenceSchema = createLineSchema(1, MAX_CUSTOMER_REFERENCE_LENGTH);

interface ReissueSheetProps {
  requestId: string;
  /** The notice as it was when the sheet opened. Sending its id again cannot cause a second email. */
  notice: MoveNotification;
  /** The move's notices as the server last reported them. */
  latestNotices: MoveNotification[];
  onClose: () => void;
}

export function ReissueSheet({
  requestId,
  notice,
  latestNotices,
  onClose,
}: ReissueSheetProps) {
  const { t } = useTranslation('request');
  const showToast = useToast();
  const { formatInlineDateTime } = useFormatters();
  const label = useReferenceText().translateLabel(notice.referenceLabel);
  const translateError = useTextErrorTranslator(MAX_CUSTOMER_REFERENCE_LENGTH);
  const [reissueNotice, { originalArgs: sent }] = useReissueNoticeMutation();
  const [text, setText] = useState(notice.customerReference ?? '');
  const [isValidated, setIsValidated] = useState(false);
  const {
    institutionName: institution,
    institutionNote: note,
    respondedAt,
  } = notice;
  const customerReference = normalizeLine(text);
  const title = t(respondedAt ? 'reissue.notFoundTitle' : 'reissue.title', {
    institution,
  });

  const { runCall, isRunning, errorText } = useServerCall({
    isApplied: latestNotices.some(
      latest =>
        latest.institutionId === notice.institutionId &&
        latest.customerReference === sent?.customerReference,
    ),
    onSuccess() {
      onClose();
      showToast(t('reissue.done', { institution }));
    },
  });

  function findError(): string | undefined {
    const code = findFieldError(referenceSchema, text);
    if (code) {
      return translateError(code);
    }
    return customerReference === notice.customerReference
      ? t('reissue.unchanged')
      : undefined;
  }

  async function submitReference() {
    setIsValidated(true);
    if (findError() === undefined) {
      await runCall(() =>
        reissueNotice({ requestId, noticeId: notice.id, customerReference }),
      );
    }
  }

  return (
    <BottomSheet
      visible
      title={title}
      heading={
        <View style={styles.heading}>
          <IconDisc {...categoryAppearances[notice.institutionCategory]} />
          <View style={styles.headingText}>
            <Typography
              variant="strong"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
            >
              {title}
            </Typography>
            <Typography
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
            >
              {respondedAt
                ? t('delivery.customer_not_found.detail', {
                    time: formatInlineDateTime(respondedAt),
                  })
                : t('reissue.unanswered')}
            </Typography>
          </View>
        </View>
      }
      isLocked={isRunning}
      onClose={onClose}
      footer={
        <>
          {errorText && <FieldMessage message={errorText} />}
          <Button
            icon={Send}
            label={t('reissue.confirm', { institution })}
            loading={isRunning}
            onPress={submitReference}
          />
        </>
      }
    >
      {note ? (
        <Card style={styles.note}>
          <Typography selectable>{t('followUp.note', { note })}</Typography>
        </Card>
      ) : null}
      <TextField
        label={label}
        value={text}
        error={isValidated ? findError() : undefined}
        hint={t('reissue.hint')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        containerStyle={styles.field}
      />
      {notice.reissuesLeft === 1 && (
        <FieldMessage tone="warning" message={t('reissue.lastTime')} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  note: { marginTop: spacing.sm, padding: spacing.md },
  field: { paddingTop: spacing.xs },
});
