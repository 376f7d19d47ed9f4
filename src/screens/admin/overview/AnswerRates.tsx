import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  SectionTitle,
  Touchable,
  Typography,
} from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { useFormatters } from '../../../i18n';
import type { Overview } from '../../../types/api';
import { computePercent } from './percent';

function getBadgeAppearance(percent: number) {
  if (percent < 25) {
    return { icon: TriangleAlert, tone: 'danger' } as const;
  }
  return { icon: Clock, tone: percent < 75 ? 'warning' : 'neutral' } as const;
}

/** Each row opens its institution, since a wrong email address is the first cause to rule out. */
export function AnswerRates({ overview }: { overview: Overview }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const rates = overview.lowestAnswerRates;

  return (
    <>
      <SectionTitle title={t('answers.title')} />
      {rates.map(rate => {
        const { institutionId, name, answeredCount, noticeCount } = rate;
        const percent = computePercent(answeredCount, noticeCount);
        const percentText = t('percent', { percent });
        const detail = t('answers.detail', {
          part: formatNumber(answeredCount),
          total: formatNumber(noticeCount),
        });
        return (
          <Touchable
            key={institutionId}
            role="button"
            aria-label={`${name}, ${detail}, ${percentText}`}
            onPress={() =>
              navigation.navigate('InstitutionForm', { institutionId })
            }
          >
            <InstitutionRow
              institution={rate}
              detail={detail}
              badge={
                <Badge label={percentText} {...getBadgeAppearance(percent)} />
              }
            />
          </Touchable>
        );
      })}
      {rates.length === 0 && (
        <Typography color="secondary">{t('answers.none')}</Typography>
      )}
      <Caption>{t('answers.note')}</Caption>
    </>
  );
}
