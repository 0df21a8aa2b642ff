import { describe, expect, it } from 'vitest';
import { buildEdit, buildSavedVerse, UNUSUAL_TEXTS } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser } = await setUpTestServer();

const buildTombstone = ({ ref, writeIds }) => buildEdit({ ref, writeIds, isDeleted: true });

async function writeRecord({ api, syncEpoch }, record) {
  return (await api.saved.toggle.mutate({ syncEpoch, record })).record;
}

describe('saved.toggle', () => {
  it.each(UNUSUAL_TEXTS)('round-trips a note with %s', async (_description, note) => {
    const user = await createTestUser();
    const savedVerse = buildSavedVerse({ note });

    await writeRecord(user, savedVerse);

    expect((await user.pullChanges()).savedVerses).toEqual([savedVerse]);
  });

  it('changes nothing on a repeated request', async () => {
    const user = await createTestUser();
    const savedVerse = await writeRecord(user, buildSavedVerse());

    await writeRecord(user, savedVerse);

    expect(await user.pullChanges()).toMatchObject({ savedVerses: [savedVerse], cursor: 1 });
  });

  it('replaces an unsaved verse with a tombstone', async () => {
    const user = await createTestUser();
    const tombstone = buildTombstone(await writeRecord(user, buildSavedVerse()));

    await writeRecord(user, tombstone);

    expect((await user.pullChanges()).savedVerses).toEqual([tombstone]);
  });
});

describe('a joined note over the limit', () => {
  const NOTES = ['a'.repeat(1000), 'b'.repeat(1000)];

  async function createJoinedNote() {
    const user = await createTestUser();
    const firstVersion = await writeRecord(user, buildSavedVerse({ note: NOTES[0] }));
    const joinedVersion = await writeRecord(user, buildSavedVerse({ note: NOTES[1] }));
    return { user, firstVersion, joinedVersion };
  }

  it('holds both concurrent notes', async () => {
    const { joinedVersion } = await createJoinedNote();

    expect(joinedVersion.note).toBe(NOTES.join('\n\n· · ·\n\n'));
  });

  it('is restored by Undo', async () => {
    const { user, joinedVersion } = await createJoinedNote();
    const { writeIds } = await writeRecord(user, buildTombstone(joinedVersion));

    const record = await writeRecord(user, buildEdit({ ...joinedVersion, writeIds }));

    expect(record.note).toBe(joinedVersion.note);
  });

  it('is imported into a new account', async () => {
    const { note } = (await createJoinedNote()).joinedVersion;

    const record = await writeRecord(await createTestUser(), buildSavedVerse({ note }));

    expect(record.note).toBe(note);
  });

  it('is resent over the version of an older backup', async () => {
    const { firstVersion, joinedVersion } = await createJoinedNote();
    const restoredUser = await createTestUser();
    await writeRecord(restoredUser, firstVersion);

    expect(await writeRecord(restoredUser, joinedVersion)).toEqual(joinedVersion);
  });
});
