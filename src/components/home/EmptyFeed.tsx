import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { Audience } from '../../../domain/poll';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyFeed({ scope }: { scope: Audience }): ReactElement {
  const navigation = useNavigation();
  if (scope === 'friends') {
    return (
      <EmptyState title="No friend polls yet" message="Pickles are better with friends." mood="sleepy">
        <Button label="Add friends" icon={UserPlus} onPress={() => navigation.navigate('Friends')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="Nothing here yet" message="Can't decide on something? Ask.">
      <Button label="Post" icon={Plus} onPress={() => navigation.navigate('Tabs', { screen: 'Create' })} />
    </EmptyState>
  );
}
