import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button, Typography } from '..';
import { setUpApiStub } from '../../../test/api-stub';
import { buildDraft, createDraftStore, getButton } from '../../../test/drafts';
import { buildRequest } from '../../../test/factories';
import { blankDraft, type Draft } from '../../redux/draft/draft';
import { useDraftActions } from './useDraftActions';

const api = setUpApiStub();
const Stack = createNativeStackNavigator();
const request = buildRequest({ status: 'rejected', rejectReason: 'other' });

function ActionsScreen() {
  const actions = useDraftActions();
  return (
    <>
      <Button label="Open" onPress={actions.openDraft} />
      <Button label="Fix" onPress={() => actions.startResubmission(request)} />
      <Button
        label="More"
        onPress={() => actions.changeMove('extension', request)}
      />
      <Typography>{actions.startErrorText}</Typography>
      {actions.dialog}
    </>
  );
}

function FormStub() {
  return <View testID="form" />;
}

async function renderActions(draft: Draft) {
  const context = await createDraftStore(api, draft);
  await renderAsync(
    <Stack.Navigator>
      <Stack.Screen name="Actions" component={ActionsScreen} />
      <Stack.Screen name="NewRequest" component={FormStub} />
    </Stack.Navigator>,
    { wrapper: context.wrapper },
  );
  return context;
}

test('continues an existing draft', async () => {
  const draft = buildDraft();
  const { getDraft } = await renderActions(draft);
  await userEvent.press(getButton('Open'));
  expect(screen.getByTestId('form')).toBeVisible();
  expect(getDraft()).toMatchObject(draft);
});

test('starts a resubmission at once when there is no draft', async () => {
  const { getDraft } = await renderActions(blankDraft);
  await userEvent.press(getButton('Fix'));
  expect(getDraft().id).toBe(request.id);
});

test.each(['Fix', 'More'])(
  'keeps the draft if "%s" is not confirmed',
  async name => {
    const draft = buildDraft();
    const { getDraft } = await renderActions(draft);
    await userEvent.press(getButton(name));
    await userEvent.press(getButton('Keep draft'));
    expect(getDraft()).toMatchObject(draft);
  },
);

test('replaces the draft after confirmation', async () => {
  const { getDraft } = await renderActions(buildDraft());
  await userEvent.press(getButton('Fix'));
  await userEvent.press(getButton('Replace draft'));
  expect(getDraft().id).toBe(request.id);
});

test('continues the edits of the same resubmission without a question', async () => {
  const { getDraft } = await renderActions(
    buildDraft({
      id: request.id,
      origin: { kind: 'resubmission', expectedVersion: 1, adminNote: null },
      userMessage: 'Edited',
    }),
  );
  await userEvent.press(getButton('Fix'));
  expect(screen.getByTestId('form')).toBeVisible();
  expect(getDraft().userMessage).toBe('Edited');
});

test('keeps the draft if the documents cannot be copied', async () => {
  api.setResponse(`POST /requests/${request.id}/copy`, { status: 500 });
  const draft = buildDraft();
  const { getDraft } = await renderActions(draft);
  await userEvent.press(getButton('More'));
  await userEvent.press(getButton('Replace draft'));
  await screen.findByText('Something went wrong, try again');
  expect(getDraft()).toMatchObject(draft);
});
