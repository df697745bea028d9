import { render, screen, userEvent } from '@testing-library/react-native';
import { AppleButton } from './AppleButton';

test("an iPhone shows the system's artwork, and takes no second tap while signing in", async () => {
  const onPress = jest.fn();
  const tap = () => userEvent.press(screen.getByRole('button', { name: 'Sign in with Apple' }));
  await render(<AppleButton busy={false} onPress={onPress} />);
  const artwork = screen.getByTestId('apple-artwork', { includeHiddenElements: true });
  expect(artwork.type).toBe('RNAppleAuthButtonViewManagerBlackSignIn');

  await tap();
  await screen.rerender(<AppleButton busy onPress={onPress} />);
  await tap();
  expect(onPress).toHaveBeenCalledTimes(1);
});
