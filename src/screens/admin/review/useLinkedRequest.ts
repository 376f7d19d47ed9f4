import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens another request above the current review, without claiming it. */
export function useLinkedRequest() {
  const navigation = useNavigation();
  return (requestId: string) =>
    navigation.dispatch(
      StackActions.push('ReviewRequest', { requestId, isLinked: true }),
    );
}
