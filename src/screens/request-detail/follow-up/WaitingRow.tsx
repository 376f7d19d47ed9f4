import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Touchable, Typography } from '../../../components';
import {
  DeliveryRow,
  getDelivery,
  INSTITUTION_TEXT_INSET,
} from '../../../components/request';
import { usePeopleText } from '../../../hooks/usePeopleText';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { spacing, useTheme } from '../../../themes';
import { getNoticeInstitution } from '../../../utils/move';
import { NoticeActions, type NoticeProps } from './NoticeActions';

/** Few people act on a notice that has no answer yet, so its actions are folded. */
export function WaitingRow({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const peopleText = usePeopleText().describeNoticePeople(notice);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Column gap="xs">
      <Touchable
        role="button"
        aria-label={[
          notice.institutionName,
          peopleText,
          t(`delivery.${getDelivery(notice).state}.label`),
        ]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <DeliveryRow
          institution={getNoticeInstitution(notice)}
          notification={notice}
          peopleText={peopleText}
          right={<Chevron size={18} color={colors.secondaryText} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {customersText && (
            <Typography variant="caption" selectable>
              {customersText}
            </Typography>
          )}
          <NoticeActions notice={notice} followUp={followUp} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingLeft: INSTITUTION_TEXT_INSET },
});
