import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import type { Voter } from '../../../domain/wire/polls';
import { Avatar } from '../ui/Avatar';
import { ChoiceMark } from '../ui/ChoiceMark';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export const VoterRow = memo(function VoterRow({ voter, onMore }: { voter: Voter; onMore: (voter: Voter) => void }) {
  const { displayName, handle, photoPath, choice } = voter;
  return (
    <ListRow
      title={displayName}
      subtitle={`@${handle}`}
      leading={<Avatar name={displayName} photoPath={photoPath} />}
      trailing={
        <>
          <View accessible role="img" aria-label={`${displayName} picked ${choice}`}>
            <ChoiceMark choice={choice} />
          </View>
          <IconButton
            icon={Ellipsis}
            label={`Report or block ${displayName}`}
            plain
            color="muted"
            onPress={() => onMore(voter)}
          />
        </>
      }
    />
  );
});
