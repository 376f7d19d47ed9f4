import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, SectionTitle, Typography } from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { useFormatters } from '../../../i18n';
import type { UnlistedName } from '../../../types/api';

export function RequestedNames({ names }: { names: UnlistedName[] }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <SectionTitle title={t('unlisted.title')} />
      {names.map(({ name, requesterCount }) => (
        <InstitutionRow
          key={name}
          institution={{ name }}
          detail={t('unlisted.people', {
            count: requesterCount,
            number: formatNumber(requesterCount),
          })}
          badge={
            <LinkButton
              label={t('unlisted.add')}
              aria-label={t('unlisted.addName', { name })}
              style={styles.addButton}
              onPress={() =>
                navigation.navigate('InstitutionForm', { initialName: name })
              }
            />
          }
        />
      ))}
      {names.length === 0 && (
        <Typography color="secondary">{t('unlisted.none')}</Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-end' },
});
