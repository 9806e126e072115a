import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RECORD_COLORS } from '@/constants/colors';
import { createStage } from '@/services/database/repositories/stageEdits';
import { renderApp } from '@dev/testing/renderApp';

const mockIsWorkspaceOwner = jest.fn();
jest.mock('@/hooks/useMembers', () => ({
  ...jest.requireActual('@/hooks/useMembers'),
  useIsWorkspaceOwner: () => mockIsWorkspaceOwner(),
}));

async function openStageSettings({ isOwner = true, addedStageCount = 0 } = {}) {
  mockIsWorkspaceOwner.mockReturnValue(isOwner);
  const stage = { defaultProbability: 50, color: RECORD_COLORS.pink };
  await renderApp({
    seedRecords: (store) =>
      Promise.all(
        range(addedStageCount).map((index) =>
          createStage(store, { ...stage, name: `Stage ${index}` }),
        ),
      ),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Pipeline stages'));
  await screen.findByText('75% probability · 0 deals');
}

test('a member sees the stages but cannot change them', async () => {
  await openStageSettings({ isOwner: false });

  expect(screen.getByText('Only the workspace owner can change the stages.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add stage|Lead/ })).toBeNull();
});

test('a 13th stage is refused with a message', async () => {
  await openStageSettings({ addedStageCount: 7 });

  fireEvent.press(screen.getByText('Add stage'));

  expect(await screen.findByText('A pipeline can have up to 12 stages.')).toBeOnTheScreen();
});

test('a stage cannot take the name of another', async () => {
  await openStageSettings();
  fireEvent.press(screen.getByText('Add stage'));
  fireEvent.changeText(await screen.findByLabelText('Name'), ' lead');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Another stage already has this name.')).toBeOnTheScreen();
});
