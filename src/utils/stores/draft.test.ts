import { launchStores, never, pass, refusal, wire } from '../../../jest/app/launchStores';

import { network } from '../../../jest/app/network';
import { aPoll, inMinutes } from '../../../jest/app/samples';

const POST = 'POST /polls';
const photo = { uri: 'file:///tmp/picked.jpg', width: 1600, height: 1200 };
const keys = () => wire.headers.flatMap(headers => headers['idempotency-key'] ?? []);

async function withDraft(launch: Parameters<typeof launchStores>[0]) {
  const stores = await launchStores(launch);
  stores.draft.editOption('A', { text: 'Tacos' });
  stores.draft.editOption('B', { text: 'Ramen' });
  return stores;
}

function choosePhoto(draft: any) {
  jest.spyOn(require('../platform/photos').photos, 'body').mockResolvedValue({ uri: photo.uri });
  draft.editOption('B', { kind: 'photo', photo });
}

test('a post sent again after a time-out and a restart has the same key and the same upload', async () => {
  const first = await withDraft({ routes: { [POST]: never, 'POST /media': () => ({ photoPath: 'b.jpg' }) } });
  choosePhoto(first.draft);
  const posting = first.draft.post();
  await pass(10_000);
  expect(await posting).toBeNull();
  expect(first.draft.errors.form).toMatch(/took too long/);
  const sent = { keys: keys(), bodies: network.bodiesSentTo(POST) };

  const { draft, feeds, phone } = await launchStores({ sameAs: first.phone, routes: { [POST]: () => aPoll('new') } });
  expect((await draft.post()).id).toBe('new');
  expect({ keys: keys(), bodies: network.bodiesSentTo(POST) }).toEqual(sent);
  expect(sent.bodies[0].optionB).toEqual({ kind: 'photo', photoPath: 'b.jpg' });
  expect([feeds.current.ids, draft.options.A.text]).toEqual([['new'], '']);
  expect(phone.RNCImageCropPicker.cleanSingle).toHaveBeenCalledTimes(1);
});

test('a refusal keeps the draft and names the field, and the edited poll gets a new key', async () => {
  const { draft } = await withDraft({ routes: { [POST]: () => refusal('filtered', { field: 'optionB' }) } });
  await draft.post();
  expect([draft.errors, draft.options.B.text]).toEqual([{ optionB: 'Refused: filtered.' }, 'Ramen']);
  draft.editOption('B', { text: 'Pho' });
  await draft.post();
  expect(new Set(keys()).size).toBe(2);
});

test('a failed upload makes no poll, and says which photo', async () => {
  const { draft } = await withDraft({
    routes: { 'POST /media': () => refusal('too_large'), [POST]: () => aPoll('new') },
  });
  choosePhoto(draft);
  expect(await draft.post()).toBeNull();
  expect([draft.errors, draft.options.B.photo]).toEqual([{ optionB: 'Refused: too_large.' }, photo]);
  expect(network.bodiesSentTo(POST)).toEqual([]);
});

test('the draft survives the paywall and a restart', async () => {
  const first = await withDraft({ routes: { [POST]: () => refusal('quota', { resetsAt: inMinutes(60) }) } });
  await first.draft.post();
  expect(first.destinations.take()).toEqual({ screen: 'Paywall', reason: 'textPolls' });
  first.draft.chooseDuration(5);
  expect(first.destinations.take()).toEqual({ screen: 'Paywall', reason: 'duration' });
  await pass();

  const { draft } = await launchStores({ sameAs: first.phone });
  expect([draft.options.A.text, draft.durationMinutes]).toEqual(['Tacos', 60]);
});

test('blank and over-long fields are caught before anything is sent', async () => {
  const { draft } = await launchStores({ routes: { [POST]: () => aPoll('new') } });
  draft.edit({ question: '?'.repeat(121) });
  draft.editOption('B', { kind: 'photo' });
  await draft.post();
  expect(Object.keys(draft.errors)).toEqual(['question', 'optionA', 'optionB']);
  expect(network.bodiesSentTo(POST)).toEqual([]);
});
