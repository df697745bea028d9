import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Photo } from '../ui/Photo';
import type { ShownOption } from './optionView';

/** An option's photo, whole, as large as its parent allows. */
export function OptionPhoto({ option }: { option: ShownOption & { kind: 'photo' } }): ReactElement {
  if ('photoPath' in option) return <Photo photoPath={option.photoPath} />;
  return <Image source={{ uri: option.localUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
