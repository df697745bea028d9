import type { ReactElement } from 'react';
import { LegalScreen } from '../auth/LegalScreen';
import { ProfileSetupScreen } from '../auth/ProfileSetupScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { AS_SHEET, Stack, useStackOptions } from './stack';

export function WelcomeStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {isSignedIn ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} options={AS_SHEET} />
        </>
      )}
    </Stack.Navigator>
  );
}
