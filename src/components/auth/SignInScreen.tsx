import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { appleSignIn } from '../../utils/platform/appleSignIn';
import { appConfig } from '../../utils/stores/appConfig';
import { session } from '../../utils/stores/session';
import { signIn } from '../../utils/stores/signIn';
import { COLUMN, space } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AppleButton } from './AppleButton';
import { LegalLinks } from './LegalLinks';
import { TestAccountSheet } from './localMode';
import { SignInHero } from './SignInHero';

export const SignInScreen = observer(function SignInScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const usesApple = appConfig.value?.mode === 'production';
  useEffect(() => {
    if (usesApple) appleSignIn.prepare();
  }, [usesApple]);
  const start = (): void => void signIn.start();
  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.page, { paddingTop: top + space.lg, paddingBottom: bottom + space.sm }]}
      >
        <SignInHero />
        {signIn.error ? (
          <Notice tone="error" message={signIn.error}>
            <Button label="Retry" icon={RotateCw} variant="secondary" small onPress={start} />
          </Notice>
        ) : (
          session.expired && <Notice message="Your sign-in expired. Sign in again to carry on." />
        )}
        <AppleButton busy={signIn.busy} onPress={start} />
        <View>
          <Text variant="caption" color="muted" center>
            By signing in you accept the Terms and the Privacy Policy.
          </Text>
          <LegalLinks />
        </View>
      </ScrollView>
      <TestAccountSheet />
    </>
  );
});

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
  },
});
