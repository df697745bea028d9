import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { observer } from 'mobx-react';
import { useEffect, useState, type ReactElement } from 'react';
import type { Block } from '../../../domain/wire/safety';
import { api } from '../../utils/api/client';
import { formatDate } from '../../utils/format/time';
import { attempt } from '../../utils/stores/notices';
import { Remote } from '../../utils/stores/Remote';
import { unblock } from '../../utils/stores/safety';
import { useAction } from '../../utils/stores/useAction';
import { useColors } from '../../utils/theme';
import { NameRow } from '../friends/NameRow';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CrinkleCoin } from '../ui/CrinkleCoin';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScrollScreen } from '../ui/Screen';
import { RowsSkeleton } from '../ui/Skeleton';

export const BlockedScreen = observer(function BlockedScreen() {
  const [list] = useState(() => new Remote(() => api('GET /blocks')));
  useEffect(() => void list.load(), [list]);
  const blocks = list.value?.blocks;
  return (
    <ScrollScreen title="Blocked" back banner={<OfflineBanner />}>
      {!blocks && (list.error ? <ErrorState message={list.error} onRetry={list.load} /> : <RowsSkeleton />)}
      {blocks?.length === 0 && (
        <EmptyState
          mood="happy"
          title="Nobody is blocked"
          message="You can block someone from their poll, or from the menu beside their name."
        />
      )}
      {!!blocks?.length && (
        <Card flush>
          {blocks.map(block => (
            <BlockRow key={block.id} block={block} onUnblocked={list.load} />
          ))}
        </Card>
      )}
    </ScrollScreen>
  );
});

function BlockRow({ block, onUnblocked }: { block: Block; onUnblocked: () => Promise<void> }): ReactElement {
  const { id, user, createdAt } = block;
  const { sunken } = useColors();
  const { busy, run } = useAction();
  const name = user?.displayName ?? 'Author of an anonymous poll';
  const mask = (
    <CrinkleCoin size={44} fill={sunken} edge={sunken}>
      <Icon icon={VenetianMask} color="muted" />
    </CrinkleCoin>
  );
  return (
    <NameRow
      picture={user ? <Avatar name={name} photoPath={user.photoPath} size={44} /> : mask}
      name={name}
      detail={user ? `@${user.handle}` : formatDate(createdAt)}
      action={
        <Button
          label={`Unblock ${name}`}
          title="Unblock"
          variant="secondary"
          small
          busy={busy}
          onPress={() => run(() => attempt(() => unblock(id).then(onUnblocked)))}
        />
      }
    />
  );
}
