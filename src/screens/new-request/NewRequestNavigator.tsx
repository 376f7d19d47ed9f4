import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import {
  useForegroundCount,
  useIsOnline,
  useSubmittedDraft,
} from '../../hooks';
import type { NewRequestParamList } from '../../navigation/types';
import { useGetRequestQuery, useListInstitutionsQuery } from '../../redux/api';
import { resumeUploads } from '../../redux/draft/document-thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useReducedMotion } from '../../themes';
import { CurrentAddressStep } from './address/CurrentAddressStep';
import { NewAddressStep } from './address/NewAddressStep';
import { DocumentsStep } from './documents/DocumentsStep';
import { PhotoCheckScreen } from './documents/PhotoCheckScreen';
import { InstitutionsStep } from './institutions/InstitutionsStep';
import { OutcomeScreen } from './OutcomeScreen';
import { ReviewStep } from './review/ReviewStep';

const Stack = createNativeStackNavigator<NewRequestParamList>();

export function NewRequestNavigator() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const isMotionReduced = useReducedMotion();
  const outcome = useAppSelector(state => state.draftTransfer.outcome);

  // Loaded with the first step, so that the later ones work if the connection drops.
  useListInstitutionsQuery();
  const linkedRequestId = useAppSelector(
    state => state.draft.moveLink?.requestId,
  );
  useGetRequestQuery(linkedRequestId ?? skipToken);

  useSubmittedDraft();

  useEffect(() => {
    dispatch(resumeUploads());
  }, [dispatch, foregroundCount, isOnline]);

  if (outcome) {
    return <OutcomeScreen outcome={outcome} />;
  }
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'ios_from_right',
      }}
    >
      <Stack.Screen name="CurrentAddress" component={CurrentAddressStep} />
      <Stack.Screen name="NewAddress" component={NewAddressStep} />
      <Stack.Screen name="ChooseInstitutions" component={InstitutionsStep} />
      <Stack.Screen name="Documents" component={DocumentsStep} />
      <Stack.Screen name="Review" component={ReviewStep} />
      <Stack.Screen name="PhotoCheck" component={PhotoCheckScreen} />
    </Stack.Navigator>
  );
}
