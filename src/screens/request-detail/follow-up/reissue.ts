import type { NoticePerson, Reissue } from '../../../types/api';
import { normalizeLine } from '../../../utils/text';

/** `texts` holds the typed reference of each of `people`, by index. Returns those whose reference differs, with the new one. */
export function listChangedPeople(people: NoticePerson[], texts: string[]) {
  return people.flatMap((person, index) => {
    const customerReference = normalizeLine(texts[index]);
    return customerReference === (person.customerReference ?? '')
      ? []
      : { ...person, customerReference };
  });
}

export function toReissue(
  changedPeople: ReturnType<typeof listChangedPeople>,
): Reissue {
  const members = changedPeople
    .filter(({ isRequester }) => !isRequester)
    .map(({ fullName, customerReference }) => ({
      fullName,
      customerReference,
    }));
  return {
    customerReference: changedPeople.find(({ isRequester }) => isRequester)
      ?.customerReference,
    householdMembers: members.length > 0 ? members : undefined,
  };
}

/** Reports whether `people` carry every reference of `reissue`. */
export function hasReferences(
  people: NoticePerson[],
  { customerReference, householdMembers = [] }: Reissue,
): boolean {
  return people.every(person => {
    const sentReference = person.isRequester
      ? customerReference
      : householdMembers.find(({ fullName }) => fullName === person.fullName)
          ?.customerReference;
    return (
      sentReference === undefined || sentReference === person.customerReference
    );
  });
}
