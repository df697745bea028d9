import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function UnderReviewNotice(): ReactElement {
  return (
    <Notice icon={EyeOff} message="Under review">
      <Text variant="caption" color="muted">
        People reported this poll, so only you can see it for now.
      </Text>
    </Notice>
  );
}
