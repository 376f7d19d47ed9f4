import EyeOff from 'lucide-react-native/icons/eye-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Caption,
  Chip,
  Row,
  Typography,
} from '../../../components';
import { useTheme } from '../../../themes';
import { ChipRow } from '../ChipRow';
import { useSelectedInstitutions } from '../institutions/useSelectedInstitutions';
import { NoticeCard } from './NoticeCard';

const notes = [
  { icon: ShieldCheck, textKey: 'notice.checks' },
  { icon: Paperclip, textKey: 'review.attachmentNote' },
  { icon: EyeOff, textKey: 'notice.privacy' },
] as const;

/** The email to each selected institution. The draft must have at least one. */
export function NoticePreviewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('newRequest');
  const { colors } = useTheme();
  const { selected: institutions } = useSelectedInstitutions();
  const [recipient, setRecipient] = useState(institutions[0]);

  return (
    <BottomSheet visible title={t('notice.title')} onClose={onClose}>
      <Typography color="secondary">{t('notice.introduction')}</Typography>
      {institutions.length > 1 && (
        <ChipRow label={t('notice.recipients')}>
          {institutions.map(institution => (
            <Chip
              key={institution.id}
              label={institution.name}
              selected={institution.id === recipient.id}
              onPress={() => setRecipient(institution)}
            />
          ))}
        </ChipRow>
      )}
      <NoticeCard institution={recipient} />
      {notes.map(({ icon: Icon, textKey }) => (
        <Row key={textKey} gap="md" align="stretch">
          <Icon size={18} color={colors.link} />
          <Caption style={styles.text}>{t(textKey)}</Caption>
        </Row>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
