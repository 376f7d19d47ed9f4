import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, LinkButton } from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { useReferenceText } from '../../../hooks';
import { selectUnlistedNames } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import type { Institution } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers, type Customer } from '../../../utils/household';
import { normalizeLine } from '../../../utils/text';
import { useHousehold } from '../household/useHousehold';
import {
  joinNames,
  useNotifiedIds,
  useSelectedInstitutions,
} from '../institutions/useSelectedInstitutions';
import { NoticePreviewSheet } from './NoticePreviewSheet';
import { ReviewCard } from './ReviewCard';

/** Prints the references in full, so that a mistyped one is seen before it is sent. */
function CustomersRow({ institution }: { institution: Institution }) {
  const { t } = useTranslation('newRequest');
  const { memberNames, getDisplayName } = useHousehold();
  const referenceLabel = useReferenceText().getReferenceLabel(institution);

  function describeCustomer({ memberName, reference }: Customer): string {
    const text = normalizeLine(reference);
    if (memberNames.length > 0) {
      const memberIndex =
        memberName === null ? null : memberNames.indexOf(memberName);
      return joinIsolated(
        [getDisplayName(memberIndex), text || t('review.noReference')],
        ': ',
      );
    }
    return text
      ? joinIsolated([referenceLabel, text], ': ')
      : t('review.noOwnReference');
  }

  const detail = useAppSelector(({ draft }) =>
    listCustomers(draft, institution.id).map(describeCustomer).join(' · '),
  );
  return (
    <View accessible>
      <InstitutionRow institution={institution} detail={detail || null} />
    </View>
  );
}

export function InstitutionsCard({
  serverError,
}: {
  serverError: string | undefined;
}) {
  const { t } = useTranslation(['newRequest', 'request']);
  const { selected, validationError } = useSelectedInstitutions();
  const notifiedIds = useNotifiedIds();
  const unlistedNames = useAppSelector(selectUnlistedNames);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const repeated = selected.filter(({ id }) => notifiedIds.includes(id));

  return (
    <ReviewCard
      heading={{
        title: t('request:institutionCount', {
          count: selected.length + unlistedNames.length,
        }),
        step: 'ChooseInstitutions',
      }}
      error={validationError ?? serverError}
    >
      <View style={styles.rows}>
        {selected.map(institution => (
          <CustomersRow key={institution.id} institution={institution} />
        ))}
        {unlistedNames.map(name => (
          <View key={name} accessible>
            <InstitutionRow
              institution={{ name }}
              detail={t('review.unlisted')}
            />
          </View>
        ))}
      </View>
      {selected.length > 0 && (
        <View>
          {repeated.length > 0 && (
            <FieldMessage
              tone="warning"
              message={t('review.repeated', {
                count: repeated.length,
                names: joinNames(repeated),
              })}
            />
          )}
          <LinkButton
            icon={Mail}
            label={t('notice.open')}
            onPress={() => setIsNoticeOpen(true)}
            style={styles.noticeLink}
          />
        </View>
      )}
      {isNoticeOpen && (
        <NoticePreviewSheet onClose={() => setIsNoticeOpen(false)} />
      )}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm, paddingTop: spacing.xs },
  noticeLink: { alignSelf: 'flex-start', marginBottom: -10 },
});
