import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import type { RootScreenProps } from '../../navigation/types';
import { useGetInstitutionQuery } from '../../redux/api';
import { radii, spacing } from '../../themes';
import { InstitutionEditor } from './institutions/InstitutionEditor';

import { skipToken } from '@reduxjs/toolkit/query';

export function InstitutionFormScreen({
  navigation,
  route,
}: RootScreenProps<'InstitutionForm'>) {
  const { t } = useTranslation('admin');
  const { getErrorText } = useErrorText();
  const institutionId = route.params?.institutionId;
  const {
    currentData: institution,
    error,
    refetch,
  } = useGetInstitutionQuery(institutionId ?? skipToken);

  if (institution || !institutionId) {
    return (
      <InstitutionEditor
        key={institutionId}
        institution={institution}
        initialName={route.params?.initialName}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={t('form.editTitle')} onBack={navigation.goBack} />
      }
    >
      {error ? (
        <ErrorState message={getErrorText(error)} onRetry={refetch} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          {[76, 112, 76, 76].map((height, index) => (
            <Skeleton key={index} height={height} radius={radii.input} />
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
