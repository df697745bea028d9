import { KeyboardController } from 'react-native-keyboard-controller';

/** A poll's text wraps as it is typed, but holds no line breaks, so the return key moves on. */
export const NEXT_FIELD = {
  multiline: true,
  submitBehavior: 'submit',
  returnKeyType: 'next',
  onSubmitEditing: (): void => KeyboardController.setFocusTo('next'),
} as const;

export const LAST_FIELD = { multiline: true, submitBehavior: 'blurAndSubmit', returnKeyType: 'done' } as const;
