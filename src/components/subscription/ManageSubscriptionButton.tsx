import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { manageSubscriptionUrl } from '../../utils/platform/billing/manageSubscriptionUrl';
import type { StorePlatform } from '../../utils/platform/billing/types';
import { attempt } from '../../utils/stores/notices';
import { Button } from '../ui/Button';

export function ManageSubscriptionButton({ platform }: { platform: StorePlatform }): ReactElement {
  const open = (): Promise<boolean> => attempt(() => Linking.openURL(manageSubscriptionUrl(platform)));
  return <Button label="Manage subscription" icon={ExternalLink} variant="secondary" onPress={open} />;
}
