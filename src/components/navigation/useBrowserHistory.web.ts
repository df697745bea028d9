import type { LinkingOptions } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from './routes';

const ADDRESSES: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: 'home', QuickPick: 'quick-pick', Create: 'create', Profile: 'profile' } },
      PollDetail: 'p/:id',
      Invite: 'u/:handle',
      Friends: 'friends',
      EditProfile: 'edit-profile',
      NotificationSettings: 'notifications',
      Subscription: 'subscription',
      Blocked: 'blocked',
      DeleteAccount: 'delete-account',
      Paywall: 'subscribe',
      Legal: 'legal/:page',
    },
  },
};

/** Gives each screen an address, so that the browser's Back button works. */
export function useBrowserHistory(): LinkingOptions<Routes> | undefined {
  // Whoever signs in next must not inherit the last screen.
  useEffect(() => () => window.history.replaceState(null, '', '/app/'), []);
  return ADDRESSES;
}
