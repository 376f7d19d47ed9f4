import { useNavigation } from '@react-navigation/native';
import { getDraftSteps } from '../redux/draft/draft';
import { selectDraft } from '../redux/draft/draft-slice';
import { startBlankDraft } from '../redux/draft/start-thunks';
import { useAppStore } from '../redux/hooks';

export function useOpenDraft() {
  const navigation = useNavigation();
  const store = useAppStore();

  /** Opens the form at the draft's step, with the earlier steps beneath it for the back gesture. */
  function showForm() {
    const { draft } = store.getState();
    const steps = getDraftSteps(draft);
    const routes = steps
      .slice(0, steps.indexOf(draft.step) + 1)
      .map(name => ({ name }));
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
