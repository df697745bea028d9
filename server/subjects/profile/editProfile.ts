import { eq } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import type { ProfileChange } from '../../../domain/wire/accounts';
import type { Db } from '../../db/database';
import { violates } from '../../db/errors';
import { Refusal } from '../../core/refusal';
import { attachPhoto, discardPhotos } from '../media/photos';
import { photos } from '../../schema/media';
import { refuseOffensive } from '../wordFilter/refuseOffensive';
import { moveAllowances } from '../quotas/allowances';
import { lockViewer } from '../accounts/people';
import { users } from '../../schema/accounts';

function canonicalZone(name: string): string {
  if (!IANAZone.isValidZone(name)) {
    throw new Refusal('invalid', 'timeZone must be an IANA name, such as Europe/Paris.', { field: 'timeZone' });
  }
  return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
}

async function store(tx: Db, userId: string, change: ProfileChange, now: Date): Promise<void> {
  const user = await lockViewer(tx, userId);
  if (change.handle && !(change.displayName ?? user.displayName)) {
    throw new Refusal('invalid', 'Your name is needed too: send displayName.', { field: 'displayName' });
  }
  const timeZone = change.timeZone === undefined ? user.timeZone : canonicalZone(change.timeZone);
  if (timeZone !== user.timeZone) await moveAllowances(tx, userId, timeZone);

  const newPhoto = change.photoPath !== undefined && change.photoPath !== user.photoPath;
  if (newPhoto && change.photoPath) await attachPhoto(tx, userId, change.photoPath, { profileOf: userId }, 'photoPath');
  await tx
    .update(users)
    .set({ ...change, timeZone, notifPrefs: { ...user.notifPrefs, ...change.notifPrefs } })
    .where(eq(users.id, userId));
  if (newPhoto && user.photoPath) await discardPhotos(tx, eq(photos.path, user.photoPath), now);
}

export async function editProfile(db: Db, userId: string, change: ProfileChange, now: Date): Promise<void> {
  refuseOffensive({ displayName: change.displayName, handle: change.handle });
  try {
    await db.transaction(tx => store(tx, userId, change, now));
  } catch (error) {
    if (!violates(error, 'users_handle_unique')) throw error;
    throw new Refusal('handle_taken', `The handle @${change.handle} is taken. Try another.`, { field: 'handle' });
  }
}
