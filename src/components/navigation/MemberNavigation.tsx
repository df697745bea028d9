import { NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TitleCelebration } from '../profile/TitleCelebration';
import { MemberStack } from './MemberStack';
import type { Routes } from './routes';
import { useBrowserHistory } from './useBrowserHistory';
import { useDestinations } from './useDestinations';

export function MemberNavigation({ theme }: { theme: Theme }): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useDestinations(navigation, isReady);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      {...useBrowserHistory()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <MemberStack />
      <TitleCelebration />
    </NavigationContainer>
  );
}
