import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens another request above the current review, without claiming it. */
export function useLinkedRequest() {
  const navigation = useNavigation();
  return {
    showLinkedRequest: (requestId: string) =>
      navigation.dispatch(
        StackActions.push('ReviewRequest', { requestId, isLinked: true }),
      ),
  };
}
