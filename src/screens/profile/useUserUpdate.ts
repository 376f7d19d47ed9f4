import { useSignedInUser } from '../../hooks';
import { accountApi, useUpdateUserMutation } from '../../redux/api';
import type { UserUpdate } from '../../types/api';

/** `PATCH /me`, with what `useServerCall` needs to resolve a lost response. */
export function useUserUpdate() {
  const user = useSignedInUser();
  const [
    updateUser,
    { originalArgs: sentUpdate, startedTimeStamp = Infinity },
  ] = useUpdateUserMutation();
  const { fulfilledTimeStamp = 0 } =
    accountApi.endpoints.getUser.useQueryState();

  function isStored(update: UserUpdate | undefined): boolean {
    return (
      update !== undefined &&
      Object.entries(update).every(
        ([name, value]) => user[name as keyof UserUpdate] === value,
      )
    );
  }

  return {
    updateUser,
    sentUpdate,
    isStored,
    /** Needs a profile fetched since the call: an older one can match `sentUpdate` although an earlier, lost call has changed it since. */
    isApplied: fulfilledTimeStamp > startedTimeStamp && isStored(sentUpdate),
  };
}
