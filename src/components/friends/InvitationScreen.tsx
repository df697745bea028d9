import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { Person } from '../../../domain/wire/friends';
import { acceptInvitation, readInvitation } from '../../utils/stores/invitations';
import { Remote } from '../../utils/stores/Remote';
import { useAction } from '../../utils/stores/useAction';
import { useCurrent } from '../../utils/stores/useCurrent';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScrollScreen } from '../ui/Screen';
import { Introduction, IntroductionSkeleton } from './Introduction';

/** Where an invitation to a poll opens. It gives way to the poll as soon as the user may see that. */
export const InvitationScreen = observer(function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>) {
  const { token } = route.params;
  const invitation = useMemo(() => new Remote(() => readInvitation(token), ['friends', 'blocks']), [token]);
  useCurrent(invitation);
  const { value, error, load } = invitation;
  const [acceptedPollId, setAcceptedPollId] = useState<string | null>(null);
  const pollId = value?.kind === 'admitted' ? value.pollId : acceptedPollId;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (pollId && isFocused) navigation.replace('PollDetail', { id: pollId });
  }, [navigation, pollId, isFocused]);

  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });
  function content(): ReactElement {
    if (value?.kind === 'offered') {
      const accept = async (): Promise<void> => setAcceptedPollId((await acceptInvitation(token)).id);
      return <Offer author={value.author} accept={accept} onDecline={goHome} />;
    }
    if (value?.kind === 'ended') {
      return (
        <EmptyState
          mood="worried"
          title="This invitation can't be used"
          message="An invitation ends when its poll closes, when it is full, or when it is withdrawn."
        >
          <Button label="See other polls" variant="secondary" onPress={goHome} />
        </EmptyState>
      );
    }
    return error ? <ErrorState message={error} onRetry={load} /> : <IntroductionSkeleton />;
  }

  return (
    <ScrollScreen title={value?.kind === 'ended' ? 'Invitation' : "You're invited"} back banner={<OfflineBanner />}>
      {content()}
    </ScrollScreen>
  );
});

interface OfferProps {
  author: Person;
  accept: () => Promise<void>;
  onDecline: () => void;
}

function Offer({ author, accept, onDecline }: OfferProps): ReactElement {
  const { busy, error, run } = useAction();
  return (
    <>
      <Introduction
        person={author}
        words="They're in a pickle, and want your vote. Become friends to see it: you'll see each other's friends-only polls."
      >
        {!!error && <Notice tone="error" message={error} />}
        <Button label="Become friends and vote" busy={busy} onPress={() => void run(accept)} />
      </Introduction>
      {!busy && <Button label="Not now" variant="quiet" onPress={onDecline} />}
    </>
  );
}
