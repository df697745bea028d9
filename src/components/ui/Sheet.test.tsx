import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from './Text';
import { UnaskedSheet } from './Sheet';

test('on iOS it needs no Modal, hides the screen under it from VoiceOver, and closes', async () => {
  const onClose = jest.fn();
  await render(
    <>
      <Text>Home</Text>
      <UnaskedSheet title="News" onClose={onClose}>
        <Text>Good news</Text>
      </UnaskedSheet>
    </>,
  );
  expect(screen.container.queryAll(({ type }) => type === 'Modal')).toEqual([]);
  expect(screen.getByText('Good news')).toBeOnTheScreen();
  expect(screen.queryByText('Home')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
