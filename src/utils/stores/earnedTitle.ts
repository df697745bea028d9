import { makeAutoObservable, reaction } from 'mobx';
import type { Title } from '../../../domain/titles';
import { onSignOut, whileMember } from './lifecycle';
import { session } from './session';

const RANK: Record<Title, number> = { Cucumber: 0, Pickle: 1, SourPower: 2, TheDecider: 2 };

/** A title that waits to be celebrated. */
class EarnedTitle {
  title: Title | null = null;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  /** Slipping back to Pickle is no cause for confetti. */
  notice(title: Title, previous: Title): void {
    if (title !== previous && RANK[title] >= RANK[previous]) this.title = title;
  }

  dismiss(): void {
    this.title = null;
  }
}

export const earnedTitle = new EarnedTitle();

whileMember(() =>
  reaction(
    () => session.me?.title,
    (title, previous) => title && previous && earnedTitle.notice(title, previous),
  ),
);
onSignOut(earnedTitle.dismiss);
