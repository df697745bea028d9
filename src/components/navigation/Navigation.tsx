import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useMemo, type ReactElement } from 'react';
import { session } from '../../utils/stores/session';
import { useColors, useIsDark } from '../../utils/theme';
import { LegalScreen } from '../auth/LegalScreen';
import { ProfileSetupScreen } from '../auth/ProfileSetupScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { DeleteAccountScreen } from '../profile/DeleteAccountScreen';
import { Backdrop } from '../ui/Backdrop';
import { Pickle } from '../ui/Pickle';
import { MemberNavigation } from './MemberNavigation';
import { Stack, useStackProps } from './stack';

export const Navigation = observer(function Navigation() {
  const theme = useNavigationTheme();
  if (session.status === 'starting') {
    return (
      <Backdrop>
        <Pickle size={112} />
      </Backdrop>
    );
  }
  if (session.status === 'ready') return <MemberNavigation theme={theme} />;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <WelcomeStack isSignedIn={session.status === 'setup'} />
    </NavigationContainer>
  );
});

function useNavigationTheme(): Theme {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { ground } = useColors();
  return useMemo(() => ({ ...base, colors: { ...base.colors, background: ground } }), [base, ground]);
}

function WelcomeStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator {...useStackProps()}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
