import { fireEvent, render, screen } from '@testing-library/react-native';
import { reportError } from '../../utils/platform/errorReports';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

jest.mock('../../utils/platform/errorReports', () => ({ reportError: jest.fn() }));

test('a screen that throws is reported, and Retry draws it again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let failure: Error | null = new Error('No such colour');
  function Fragile() {
    if (failure) throw failure;
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(reportError).toHaveBeenCalledWith(failure);

  failure = null;
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
