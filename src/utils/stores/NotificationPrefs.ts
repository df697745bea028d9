import { observable, runInAction } from 'mobx';
import type { NotifPrefs } from '../../../domain/pushes';
import { attempt } from './notices';
import { session } from './session';

type Name = keyof NotifPrefs;

/** A switch moves at once, and moves back with the reason if its change is not saved. */
export class NotificationPrefs {
  private readonly unsaved = observable.map<Name, { isOn: boolean }>({}, { deep: false });
  private saving: Promise<unknown> = Promise.resolve();

  isOn(name: Name): boolean {
    return this.unsaved.get(name)?.isOn ?? session.me?.notifPrefs[name] ?? false;
  }

  /** Changes go out one at a time, so that the last flip of a switch is the one that stays. */
  set(name: Name, isOn: boolean): Promise<unknown> {
    const change = { isOn };
    runInAction(() => this.unsaved.set(name, change));
    return (this.saving = this.saving.then(async () => {
      await attempt(() => session.update({ notifPrefs: { [name]: isOn } }));
      if (this.unsaved.get(name) === change) runInAction(() => this.unsaved.delete(name));
    }));
  }
}
