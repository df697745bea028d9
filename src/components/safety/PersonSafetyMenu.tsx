import { observer } from 'mobx-react';
import { useState } from 'react';
import type { Person } from '../../../domain/wire/friends';
import { friends } from '../../utils/stores/friends';
import { blockPerson, reportPerson } from '../../utils/stores/safety';
import { blockingNamed, unfriending } from './measures';
import { SafetyMenu } from './SafetyMenu';

interface Props {
  /** Null closes the menu. */
  person: Person | null;
  onClose: () => void;
}

export const PersonSafetyMenu = observer(function PersonSafetyMenu({ person, onClose }: Props) {
  // The menu stays mounted for the last person, and so keeps a half-written report.
  const [subject, setSubject] = useState(person);
  if (person && person.id !== subject?.id) setSubject(person);
  if (!subject) return null;

  const measures = [blockingNamed(subject.handle, () => blockPerson(subject))];
  if (friends.relationTo(subject).kind === 'friend') {
    measures.unshift(unfriending(subject.handle, () => friends.remove(subject)));
  }
  return (
    <SafetyMenu
      key={subject.id}
      title={subject.displayName}
      visible={person !== null}
      onClose={onClose}
      reportLabel="Report user"
      report={reason => reportPerson(subject, reason)}
      measures={measures}
    />
  );
});
