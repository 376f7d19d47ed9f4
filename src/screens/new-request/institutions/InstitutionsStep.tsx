import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  EmptyState,
  FieldMessage,
  QueryPlaceholder,
  Row,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useInstitutions } from '../../../hooks';
import { MAX_INSTITUTION_COUNT } from '../../../redux/draft/draft';
import { selectUnlistedNames } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { radii, sizes } from '../../../themes';
import { useHousehold } from '../household/useHousehold';
import { StepScreen } from '../StepScreen';
import { useStepNavigation } from '../useStepNavigation';
import { InstitutionList } from './InstitutionList';
import { useEarlierInstitutions } from './useEarlierInstitutions';
import { useSelectedInstitutions } from './useSelectedInstitutions';

const SKELETON_NAME_WIDTHS = [150, 190, 120, 170, 140, 200];

export function InstitutionsStep() {
  const { t } = useTranslation(['newRequest', 'common']);
  const { nextLabel, goToNextStep } = useStepNavigation();
  const { institutions, error, refetch } = useInstitutions();
  const {
    selected,
    unavailable,
    validationError: institutionError,
  } = useSelectedInstitutions();
  const earlierInstitutions = useEarlierInstitutions();
  const { validationError: householdError } = useHousehold();
  const validationError = institutionError ?? householdError;
  const unlistedCount = useAppSelector(selectUnlistedNames).length;
  const [isValidated, setIsValidated] = useState(false);

  if (
    institutions === undefined ||
    institutions.length + selected.length === 0
  ) {
    return (
      <StepScreen>
        {institutions ? (
          <EmptyState
            icon={Building}
            tone="neutral"
            title={t('institutions.empty.title')}
            message={t('institutions.empty.message')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        ) : (
          <QueryPlaceholder query={{ error, refetch }}>
            <InstitutionsSkeleton />
          </QueryPlaceholder>
        )}
      </StepScreen>
    );
  }

  function submitStep() {
    setIsValidated(validationError !== undefined);
    if (validationError === undefined) {
      Keyboard.dismiss();
      goToNextStep();
    }
  }

  const count = selected.length + unlistedCount;
  const visibleError =
    isValidated || unavailable.length > 0 ? validationError : undefined;

  return (
    <StepScreen
      scrollable={false}
      footer={
        <>
          <FieldMessage message={visibleError} />
          {!visibleError && selected.length >= MAX_INSTITUTION_COUNT && (
            <FieldMessage
              tone="warning"
              message={t('institutions.limit', {
                limit: MAX_INSTITUTION_COUNT,
              })}
            />
          )}
          <Button
            label={
              count === 0
                ? nextLabel
                : t('institutions.withCount', { action: nextLabel, count })
            }
            onPress={submitStep}
          />
        </>
      }
    >
      <InstitutionList
        institutions={institutions}
        selected={selected}
        unavailable={unavailable}
        {...earlierInstitutions}
      />
    </StepScreen>
  );
}

function InstitutionsSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={sizes.input} radius={radii.input} />
      {SKELETON_NAME_WIDTHS.map(width => (
        <Row key={width} gap="md">
          <Skeleton width={40} height={40} radius={radii.full} />
          <Skeleton width={width} height={16} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}
