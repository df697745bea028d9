import type { SvgProps as PhoneSvgProps } from 'react-native-svg/lib/typescript/elements/Svg';

// The browser typings of react-native-svg leave out the type that Lucide's icons build on.
declare module 'react-native-svg' {
  export type SvgProps = PhoneSvgProps;
}
