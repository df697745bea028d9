import type { ReactElement } from 'react';
import { LegalScreen } from '../auth/LegalScreen';
import { FriendsScreen } from '../friends/FriendsScreen';
import { InviteScreen } from '../friends/InviteScreen';
import { PollDetailScreen } from '../poll/PollDetailScreen';
import { DeleteAccountScreen } from '../profile/DeleteAccountScreen';
import { EditProfileScreen } from '../profile/EditProfileScreen';
import { NotificationSettingsScreen } from '../profile/NotificationSettingsScreen';
import { BlockedScreen } from '../safety/BlockedScreen';
import { PaywallScreen } from '../subscription/PaywallScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
import { AS_SHEET, Stack, useStackOptions } from './stack';
import { Tabs } from './Tabs';

export function MemberStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="PollDetail" component={PollDetailScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} getId={({ params }) => params.handle} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={AS_SHEET} />
      <Stack.Screen name="Legal" component={LegalScreen} options={AS_SHEET} />
    </Stack.Navigator>
  );
}
