import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Caption,
  Card,
  Column,
  FieldMessage,
  IconDisc,
  Row,
  SubmitButton,
  TextField,
  Typography,
  useToast,
} from '../../../components';
import {
  categoryAppearances,
  getNotFoundSubject,
} from '../../../components/request';
import { useErrorText, useReferenceText, useServerCall } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useReissueNoticeMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type {
  MoveNotification,
  NoticePerson,
  Reissue,
} from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listNoticeMemberNames, listNoticePeople } from '../../../utils/move';
import {
  createLineSchema,
  findFieldError,
  MAX_CUSTOMER_REFERENCE_LENGTH,
} from '../../../utils/schemas';
import { normalizeLine } from '../../../utils/text';

/** The heading does not scroll, and must leave room for the field above the keyboard. */
const MAX_HEADING_SCALE = 1.3;

const requiredSchema = createLineSchema(1, MAX_CUSTOMER_REFERENCE_LENGTH);
const optionalSchema = createLineSchema(0, MAX_CUSTOMER_REFERENCE_LENGTH);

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
  const { getFieldErrorText } = useErrorText();
  const [reissueNotice, { originalArgs: sent }] = useReissueNoticeMutation();
  const people = listNoticePeople(notice);
  const hasMembers = listNoticeMemberNames(notice).length > 0;
  const [texts, setTexts] = useState(() =>
    people.map(({ customerReference }) => customerReference ?? ''),
  );
  const [isValidated, setIsValidated] = useState(false);
  const {
    institutionName: institution,
    institutionNote: note,
    respondedAt,
  } = notice;
  const changedPeople = listChangedPeople(people, texts);
  const title = t(
    respondedAt
      ? `reissue.notFoundTitle.${getNotFoundSubject(notice)}`
      : 'reissue.title',
    {
      institution,
      name: people[0].fullName,
    },
  );

  const call = useServerCall({
    isApplied: latestNotices.some(
      latest =>
        latest.institutionId === notice.institutionId &&
        sent !== undefined &&
        hasReferences(listNoticePeople(latest), sent.reissue),
    ),
    onSuccess() {
      onClose();
      showToast(t('reissue.done', { institution }));
    },
  });

  function findError(index: number): string | undefined {
    // The server keeps a reference that is sent blank, so an existing one cannot be removed.
    const isRequired = people.length === 1 || people[index].customerReference;
    const code = findFieldError(
      isRequired ? requiredSchema : optionalSchema,
      texts[index],
    );
    if (code) {
      return getFieldErrorText(code, MAX_CUSTOMER_REFERENCE_LENGTH);
    }
    return index === 0 && changedPeople.length === 0
      ? t('reissue.unchanged', { count: people.length })
      : undefined;
  }

  async function submitReferences() {
    setIsValidated(true);
    if (people.every((_, index) => findError(index) === undefined)) {
      await call.runCall(() =>
        reissueNotice({
          requestId,
          noticeId: notice.id,
          reissue: toReissue(changedPeople),
        }),
      );
    }
  }

  return (
    <BottomSheet
      visible
      title={title}
      heading={
        <Row gap="md">
          <IconDisc {...categoryAppearances[notice.institutionCategory]} />
          <Column fill>
            <Typography
              variant="strong"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
            >
              {title}
            </Typography>
            <Caption maxFontSizeMultiplier={MAX_HEADING_SCALE}>
              {respondedAt
                ? t('delivery.customer_not_found.detail', {
                    time: formatInlineDateTime(respondedAt),
                  })
                : t('reissue.unanswered')}
            </Caption>
          </Column>
        </Row>
      }
      isLocked={call.isRunning}
      onClose={onClose}
      footer={
        <SubmitButton
          call={call}
          icon={Send}
          label={t('reissue.confirm', { institution })}
          onPress={submitReferences}
        />
      }
    >
      {note ? (
        <Card compact style={styles.note}>
          <Typography selectable>{t('followUp.note', { note })}</Typography>
        </Card>
      ) : null}
      {people.map(({ fullName }, index) => (
        <TextField
          key={index}
          label={joinIsolated([hasMembers && fullName, label], ' · ')}
          value={texts[index]}
          error={isValidated ? findError(index) : undefined}
          hint={index === people.length - 1 ? t('reissue.hint') : undefined}
          autoFocus={people.length === 1}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={text =>
            setTexts(current =>
              current.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          containerStyle={styles.field}
        />
      ))}
      {notice.reissuesLeft === 1 && (
        <FieldMessage
          tone="warning"
          message={t('reissue.finalAttemptWarning')}
        />
      )}
    </BottomSheet>
  );
}

/** `texts` holds the typed reference of each of `people`, by index. Returns those whose reference differs, with the new one. */
function listChangedPeople(people: NoticePerson[], texts: string[]) {
  return people.flatMap((person, index) => {
    const customerReference = normalizeLine(texts[index]);
    return customerReference === (person.customerReference ?? '')
      ? []
      : { ...person, customerReference };
  });
}

function toReissue(
  changedPeople: ReturnType<typeof listChangedPeople>,
): Reissue {
  const members = changedPeople
    .filter(({ isRequester }) => !isRequester)
    .map(({ fullName, customerReference }) => ({
      fullName,
      customerReference,
    }));
  return {
    customerReference: changedPeople.find(({ isRequester }) => isRequester)
      ?.customerReference,
    householdMembers: members.length > 0 ? members : undefined,
  };
}

/** Reports whether `people` carry every reference of `reissue`. */
function hasReferences(
  people: NoticePerson[],
  { customerReference, householdMembers = [] }: Reissue,
): boolean {
  return people.every(person => {
    const sentReference = person.isRequester
      ? customerReference
      : householdMembers.find(({ fullName }) => fullName === person.fullName)
          ?.customerReference;
    return (
      sentReference === undefined || sentReference === person.customerReference
    );
  });
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
  field: { paddingTop: spacing.xs },
});
