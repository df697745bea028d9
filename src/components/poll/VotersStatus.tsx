import { observer } from 'mobx-react';
import type { Voter } from '../../../domain/wire/polls';
import type { PagedList } from '../../utils/stores/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListFooter } from '../ui/ListFooter';
import { RowsSkeleton } from '../ui/Skeleton';

/** What follows the Voters heading or its rows. */
export const VotersStatus = observer(function VotersStatus({ voters }: { voters: PagedList<Voter> }) {
  if (voters.items.length > 0) return <ListFooter list={voters} />;
  if (voters.isLoading) return <RowsSkeleton rows={2} />;
  if (voters.error) return <ErrorState message={voters.error} onRetry={voters.refresh} />;
  return <EmptyState mood="sleepy" title="No voters to show" message="Names and picks appear here as people vote." />;
});
