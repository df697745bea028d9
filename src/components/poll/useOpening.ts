import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { PreparePoll } from '../navigation/PreparePoll';

export interface Opening {
  onPressIn: () => void;
  onPress: () => void;
}

/** The handlers for anything that opens a poll. */
export function useOpening(id: string): Opening {
  const navigation = useNavigation();
  const prepare = use(PreparePoll);
  return { onPressIn: () => prepare(id), onPress: () => navigation.navigate('PollDetail', { id }) };
}
