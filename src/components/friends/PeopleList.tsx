import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Person } from '../../../domain/wire/friends';
import { EDGE, makeStyles, radius, space } from '../../utils/theme';
import { PersonSafetyMenu } from '../safety/PersonSafetyMenu';
import { RecycledList } from '../ui/RecycledList';
import { Section } from '../ui/Section';
import { useBottomInset } from '../ui/useBottomInset';
import { PersonRow } from './PersonRow';

export interface PeopleGroup {
  /** Unlike a title that counts, it stays the same, and so the rows keep their places. */
  key: string;
  title: string;
  people: Person[];
  /** For a group that mixes friends and strangers. */
  showStanding?: boolean;
}

interface Row {
  group: PeopleGroup;
  person: Person;
  index: number;
}

interface Props {
  groups: PeopleGroup[];
  header: ReactElement | null;
  footer: ReactElement | null;
}

/** Groups of people, each drawn as a card. Rows are recycled, so a thousand friends scroll like ten. */
export function PeopleList({ groups, header, footer }: Props): ReactElement {
  const styles = useStyles();
  const [menuFor, setMenuFor] = useState<Person | null>(null);
  const rows = groups.flatMap(group => group.people.map((person, index): Row => ({ group, person, index })));
  return (
    <>
      <RecycledList
        data={rows}
        keyExtractor={({ group, person }) => `${group.key} ${person.id}`}
        renderItem={({ item: { group, person, index }, index: place }) => (
          <>
            {index === 0 && (
              <View style={styles.heading}>
                <Section title={group.title} />
              </View>
            )}
            <View style={[styles.slice, index === 0 && styles.top, index === group.people.length - 1 && styles.bottom]}>
              <PersonRow person={person} index={place} showStanding={group.showStanding} onMenu={setMenuFor} />
            </View>
          </>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: useBottomInset() + space.xl }}
      />
      <PersonSafetyMenu person={menuFor} onClose={() => setMenuFor(null)} />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  heading: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.xs },
  slice: { backgroundColor: colors.surface, borderColor: colors.line, borderLeftWidth: EDGE, borderRightWidth: EDGE },
  top: { paddingTop: space.xs, borderTopWidth: EDGE, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  bottom: {
    paddingBottom: space.xs,
    borderBottomWidth: EDGE,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  footer: { paddingTop: space.lg },
}));
