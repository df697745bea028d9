import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { session } from '../../utils/stores/session';
import { space } from '../../utils/theme';
import { VoterNotice } from '../poll/VoterNotice';

const hasNeverVoted = (): boolean => session.me?.votesCast === 0;

/** It outlasts the first vote until the next visit, so that the cards do not jump under the finger. */
export function FirstVoteNotice(): ReactElement {
  const [isShown, setIsShown] = useState(hasNeverVoted);
  useFocusEffect(useCallback(() => setIsShown(hasNeverVoted()), []));
  return <View style={isShown && styles.notice}>{isShown && <VoterNotice />}</View>;
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.md, paddingBottom: 10 } });
