import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** A phone keeps FlashList's own cell. */
export const ListCell: ComponentType<ViewProps & { index: number }> | undefined = undefined;
