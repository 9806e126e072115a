import { act, fireEvent, screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';
import { BoardCardContent } from '@/components/pipeline/BoardCardContent';
import { ColumnHeader } from '@/components/pipeline/ColumnHeader';
import { renderApp } from '@dev/testing/renderApp';
import { getStageByName } from '@dev/testing/testStages';
import { addDeal } from '@dev/testing/testStore';

jest.mock('@/components/pipeline/BoardCardContent', () => ({
  BoardCardContent: jest.fn(
    jest.requireActual('@/components/pipeline/BoardCardContent').BoardCardContent,
  ),
}));
jest.mock('@/components/pipeline/ColumnHeader', () => ({
  ColumnHeader: jest.fn(jest.requireActual('@/components/pipeline/ColumnHeader').ColumnHeader),
}));

async function flushQueries() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Returns the columns and cards that render as a result of `action`. */
async function recordRenders(action: () => void) {
  await flushQueries();
  jest.clearAllMocks();
  action();
  await flushQueries();
  return {
    columns: uniq(jest.mocked(ColumnHeader).mock.calls.map(([{ stage }]) => stage.name)),
    cards: uniq(jest.mocked(BoardCardContent).mock.calls.map(([{ deal }]) => deal.title)),
  };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await renderApp({
    async seedRecords(store) {
      await addDeal(store, { title: 'Scanners' });
      await addDeal(store, { title: 'Printers' });
      await addDeal(store, { stageId: (await getStageByName(store, 'Proposal')).id });
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Pipeline' }));
  await screen.findByText('Scanners');
});

test('selecting a deal renders only its card', async () => {
  const renders = await recordRenders(() => pressButton(/^Scanners/));

  expect(renders).toEqual({ columns: [], cards: ['Scanners'] });
});

test('a changed deal renders only its card and its column', async () => {
  pressButton(/^Scanners/);
  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  fireEvent.changeText(await screen.findByLabelText('Value'), '500');

  const renders = await recordRenders(() => pressButton('Save'));

  expect(renders).toEqual({ columns: ['Lead'], cards: ['Scanners'] });
});
