import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TITLE_NAMES } from '../../../domain/titles';
import type { Me } from '../../../domain/wire/accounts';
import { formatCount } from '../../utils/format/count';
import { rankProgress } from '../../utils/format/rankProgress';
import { makeStyles, space, useLargeText } from '../../utils/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RankBar } from './RankBar';
import { TitleBadge } from './TitleBadge';

export function TitleCard({ me }: { me: Me }): ReactElement {
  const styles = useStyles();
  const progress = rankProgress(me);
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <TitleBadge title={me.title} size={useLargeText() ? 52 : 76} />
        <View style={styles.words}>
          <Text variant="title" color="onBrine" role="heading" aria-level={2}>
            {TITLE_NAMES[me.title]}
          </Text>
          <Text variant="chip" color="onBrineMuted">{`${formatCount(me.votesCast, 'vote')} cast`}</Text>
        </View>
      </View>
      <RankBar progress={progress} />
      <Text variant="caption" color="onBrineMuted">
        {progress.words}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  card: { backgroundColor: colors.brine, borderColor: colors.brineLip },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
