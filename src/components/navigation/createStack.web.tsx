import { createNavigatorFactory, StackRouter, useNavigationBuilder, type Route } from '@react-navigation/native';
import type { createStackNavigator as createPhoneStack, StackNavigationOptions } from '@react-navigation/stack';
import { cloneElement, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { afterFrame } from '../ui/afterFrame';
import { Layer, type Place } from './Layer.web';
import { PreparePoll } from './PreparePoll';
import { useForOneTap } from './useForOneTap.web';

/** A poll's screen keeps this key from being prepared to being opened, and so is built once. */
function keyOf({ key, params }: Route<string>): string {
  return (params as { id?: string } | undefined)?.id ?? key;
}

/**
 * A browser's screens neither slide nor follow a finger, so they are only layered. React Navigation's own stack
 * restyles the whole page at each push, which costs more than drawing the new screen.
 */
function BrowserStack(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, describe, render } = useNavigationBuilder(StackRouter, props);
  const screens = state.routes.flatMap(route => descriptors[route.key] ?? []);
  const lastOpaque = screens.findLastIndex(
    ({ options }) => (options as StackNavigationOptions).presentation !== 'transparentModal',
  );

  // The router's own `preload` would write to the browser's history at every touch.
  const [touched, setTouched] = useState<Route<string>>();
  const prepare = useCallback((id: string) => setTouched({ key: id, name: 'PollDetail', params: { id } }), []);
  useEffect(() => afterFrame(() => setTouched(undefined)), [state]);
  const next = useForOneTap(touched);
  if (next && !state.routes.some(route => keyOf(route) === next.key)) screens.push(describe(next, true));

  const placeOf = (index: number): Place => {
    if (index >= state.index) return index === state.index ? 'top' : 'next';
    return index >= lastOpaque - 1 ? 'below' : 'away';
  };
  return render(
    <PreparePoll value={prepare}>
      <View style={FILL}>
        {screens.map((screen, index) => (
          <Layer key={keyOf(screen.route)} place={placeOf(index)}>
            {cloneElement(screen.render(), { key: keyOf(screen.route) })}
          </Layer>
        ))}
      </View>
    </PreparePoll>,
  );
}

const FILL = { flex: 1 };

export const createStackNavigator: typeof createPhoneStack = createNavigatorFactory(BrowserStack);
