import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseLocalDate } from '@/domain/dates';
import * as pipelineModule from '@/services/database/repositories/pipeline';
import { renderApp } from '@dev/testing/renderApp';
import { addDeal } from '@dev/testing/testStore';

const MINUTE_MS = 60_000;

test.each(['getPipelineTotals', 'listPipelineDeals'] as const)(
  '%s runs again at midnight, when visits become due',
  async (functionName) => {
    jest.setSystemTime(parseLocalDate('2027-01-12', '23:58'));
    await renderApp({ seedRecords: (store) => addDeal(store, { title: 'Scanners' }) });
    fireEvent.press(screen.getByRole('tab', { name: 'Pipeline' }));
    await screen.findByText('Scanners');
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    const readPipeline = jest.spyOn(pipelineModule, functionName);

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(readPipeline).toHaveBeenCalled();
  },
);
