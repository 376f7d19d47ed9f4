import { useNavigation } from '@react-navigation/native';
import { DRAFT_STEPS } from '../redux/draft/draft';
import { selectDraft } from '../redux/draft/draft-slice';
import { startBlankDraft } from '../redux/draft/start-thunks';
import { useAppStore } from '../redux/hooks';

export function useOpenDraft() {
  const navigation = useNavigation();
  const store = useAppStore();

  /** Opens the form at the draft's step, with the earlier steps beneath it for the back gesture. */
  function showForm() {
    const stepCount = DRAFT_STEPS.indexOf(store.getState().draft.step) + 1;
    const routes = DRAFT_STEPS.slice(0, stepCount).map(name => ({ name }));
    navigation.navigate('NewRequest', { state: { routes } });
  }

  /** Continues the draft, or starts one if there is none. */
  function openDraft() {
    if (selectDraft(store.getState()) === null) {
      store.dispatch(startBlankDraft());
    }
    showForm();
  }

  return { openDraft, showForm };
}
