import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="label" color="danger" role="alert">
      {message}
    </Text>
  );
}
