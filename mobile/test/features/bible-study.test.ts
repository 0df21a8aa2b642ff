import { fireEvent, screen } from '@testing-library/react-native';
import { saveCheckIn } from '../app/check-in-steps';
import { createTestApp, pressControl, runAction } from '../app/render-app';
import { openBibleStudy } from '../app/verse-steps';

const NOTE = 'Read this in the waiting room.';

function listReferences() {
  return screen
    .queryAllByRole('heading', { name: /\d:\d/ })
    .map((heading) => heading.props.children);
}

function fireCardEvent(eventName, event?) {
  const card = screen.getByRole('button', { name: /^1 Peter 5:7\. / });
  return runAction(() => fireEvent(card, eventName, event));
}

describe('list', () => {
  it('shows the empty state without saved verses', async () => {
    await openBibleStudy({});

    expect(screen.getByText('Save verses to build your study.')).toBeOnTheScreen();
  });

  it('opens the Verse of the Day from the empty state', async () => {
    await openBibleStudy({});

    await pressControl('Open today’s verse');

    expect(listReferences()).toEqual(['Isaiah 41:10']);
  });

  it('acceptance check 5: lists a verse saved on Recommendations', async () => {
    await createTestApp({ user: { aiConsent: 'granted' } }).startApp();
    await saveCheckIn('I keep imagining the worst.');

    await pressControl('Save Psalm 34:18');
    await pressControl('Done');
    await pressControl('Bible Study', 'tab');

    expect(listReferences()).toEqual(['Psalm 34:18']);
  });

  // Jest has no layout for a swipe to measure, so the browser test performs the gesture itself.
  const unsaveActions = [
    ['a swipe', () => fireCardEvent('swipeableOpen')],
    ['its bookmark', () => pressControl('Save 1 Peter 5:7')],
    [
      'the accessibility action',
      () => fireCardEvent('accessibilityAction', { nativeEvent: { actionName: 'unsave' } }),
    ],
  ];

  it.each(unsaveActions)('acceptance check 5: removes a verse by %s', async (_, removeVerse) => {
    const app = await openBibleStudy({ '1PE 5:7': null, 'PSA 23:1': null });

    await removeVerse();

    expect(listReferences()).toEqual(['Psalm 23:1']);
    expect(app.server.listSavedVerses()).toHaveLength(1);
  });

  it('asks for no confirmation to remove a verse without a note', async () => {
    const app = await openBibleStudy({ '1PE 5:7': null });

    await fireCardEvent('swipeableOpen');

    expect(app.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each(unsaveActions)('keeps a note when removal by %s is cancelled', async (_, removeVerse) => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await removeVerse();

    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it('removes a verse with a note after confirmation', async () => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    app.dialogs.requestConfirmation.mockResolvedValue(true);

    await pressControl('Save 1 Peter 5:7');

    expect(app.server.listSavedVerses()).toEqual([]);
  });

  it('restores the note on Undo', async () => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    await fireCardEvent('swipeableOpen');

    await pressControl('Undo');

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it.each([
    ['date', ['Psalm 23:1', '1 Peter 5:7', 'Genesis 1:1']],
    ['book', ['Genesis 1:1', 'Psalm 23:1', '1 Peter 5:7']],
  ])('sorts the verses by %s', async (order, expectedReferences) => {
    await openBibleStudy({ 'PSA 23:1': null, '1PE 5:7': null, 'GEN 1:1': null });

    await pressControl(new RegExp(order, 'i'), 'tab');

    expect(listReferences()).toEqual(expectedReferences);
  });

  it('mounts only the first rows of 150 verses', async () => {
    const notes = Array.from({ length: 150 }, (_, index) => [`PSA ${index + 1}:1`, null]);

    await openBibleStudy(Object.fromEntries(notes));

    expect(listReferences()).toContain('Psalm 1:1');
    expect(listReferences()).not.toContain('Psalm 40:1');
  });
});
