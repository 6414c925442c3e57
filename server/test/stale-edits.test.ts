import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { memberSeenBy } from './accounts/steps';
import { GOGGLES } from './chat/steps';
import { DENTIST, remove } from './family/steps';
import { createFamily } from './support/server';

describe.each([
  { list: 'reminders', before: GOGGLES, mine: { done: true }, theirs: { text: 'Take a towel' } },
  { list: 'contacts', before: DENTIST, mine: { relation: 'Doctor' }, theirs: { phone: '112' } },
])('$list', ({ list, before, mine, theirs }) => {
  const editOf = (changes) => ({ ...before, ...changes, before });
  const listOf = async (person) => (await person.snapshot())[list];

  async function withRecord() {
    const family = await createFamily();
    const path = `/${list}/${randomUUID()}`;
    await family.parent.put(path, before);
    return { ...family, path };
  }

  test('an edit of the record as it stands is saved', async () => {
    const { parent, path } = await withRecord();

    await parent.put(path, editOf(mine));

    expect(await listOf(parent)).toMatchObject([mine]);
  });

  test("one parent's edit does not overwrite the other's", async () => {
    const { parent, otherParent, path } = await withRecord();
    await otherParent.put(path, editOf(theirs));

    await expect(parent.put(path, editOf(mine))).rejects.toThrow('409 editConflict');
    expect(await listOf(parent)).toMatchObject([{ ...before, ...theirs }]);
  });

  test('both parents can make the same edit', async () => {
    const { parent, otherParent, path } = await withRecord();
    await otherParent.put(path, editOf(mine));

    expect((await parent.request('PUT', path, editOf(mine))).status).toBe(200);
  });

  test('an edit does not bring a deleted record back', async () => {
    const { parent, otherParent, path } = await withRecord();
    await otherParent.delete(path, { before });

    await expect(parent.put(path, editOf(mine))).rejects.toThrow('404 notFound');
  });

  test('a record that was changed meanwhile is not deleted', async () => {
    const { parent, otherParent, path } = await withRecord();
    await otherParent.put(path, editOf(theirs));

    await expect(parent.delete(path, { before })).rejects.toThrow('409 editConflict');
  });

  test('both parents can delete it', async () => {
    const { parent, otherParent, path } = await withRecord();
    await otherParent.delete(path, { before });

    expect((await parent.request('DELETE', path, { before })).status).toBe(200);
  });

  test("an edit tells nothing of another household's record", async () => {
    const { path } = await withRecord();
    const { parent: outsider } = await createFamily();

    await expect(outsider.put(path, editOf(mine))).rejects.toThrow('404 notFound');
  });
});

describe('profiles', () => {
  async function withOpenedChild() {
    const family = await createFamily();
    const before = await memberSeenBy(family.parent, family.child);
    const save = (person, changes) =>
      person.put(`/children/${before.id}`, { ...before, ...changes, before });
    return { ...family, save };
  }

  test("one parent's edit of a child does not overwrite the other's", async () => {
    const { parent, otherParent, save } = await withOpenedChild();
    await save(otherParent, { classes: ['Year 4'] });

    await expect(save(parent, { displayName: 'Maria' })).rejects.toThrow('409 changedMeanwhile');
  });

  test('a save whose answer was lost can be repeated', async () => {
    const { parent, child, save } = await withOpenedChild();
    await save(parent, { classes: ['Year 4'] });

    await save(parent, { classes: ['Year 4'] });

    expect((await memberSeenBy(parent, child)).classes).toEqual(['Year 4']);
  });

  test('an edit does not bring a removed child back', async () => {
    const { parent, otherParent, child, save } = await withOpenedChild();
    await remove(otherParent, child);

    await expect(save(parent, { displayName: 'Maria' })).rejects.toThrow('404 notFound');
  });

  test("a parent's edit does not overwrite the name that a nanny gave herself", async () => {
    const { parent, nanny } = await createFamily();
    const before = await memberSeenBy(parent, nanny);
    await nanny.put('/profile', { ...before, displayName: 'Annie', before });

    const saving = parent.put(`/members/${nanny.id}/profile`, {
      ...before,
      colour: '#a1887f',
      before,
    });

    await expect(saving).rejects.toThrow('409 changedMeanwhile');
  });

  test("a child's nickname does not clash with a parent's change of their class", async () => {
    const { parent, child, save } = await withOpenedChild();
    const before = await memberSeenBy(child, child);
    await save(parent, { classes: ['Year 4'] });

    await child.put('/profile', { ...before, displayName: 'Ninja', before });

    expect(await memberSeenBy(parent, child)).toMatchObject({
      displayName: 'Ninja',
      classes: ['Year 4'],
    });
  });
});
