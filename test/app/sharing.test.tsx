import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  pressButton,
  pressControl,
  renderCounter,
  tapCounter,
  typeText,
} from '../renderApp';
import {
  finishTour,
  markAnnaPresent,
  openArchive,
  renderArchive,
  renderGuests,
  renderTourDetail,
} from './helpers/flows';
import { performAccessibilityAction } from './helpers/gestures';
import { getBanner, getButton, getCounterValue } from './helpers/queries';
import { failMethod } from './helpers/tours';

function getSharedContent({ shareSheet }) {
  return shareSheet.shareContent.mock.lastCall[0];
}

describe('one tour', () => {
  it('is shared as text with every detail', async () => {
    const services = await renderTourDetail({ rating: 3, notes: 'Light rain', shortStopIndex: 1 });

    await pressButton('Share');

    expect(getSharedContent(services).text.split(/\n+/)).toEqual([
      'Fjord walk',
      expect.stringContaining('11 June 2027 · 09:00–10:46'),
      expect.stringMatching(/^Duration: 1\sh\s46\smin$/),
      'Place: Flåm',
      'Rating: 🙂',
      'Light rain',
      'Pier – 09:00 – 3/3',
      'Waterfall – 09:53 – 2/3',
    ]);
  });

  it('is shared without guest names or codes', async () => {
    const services = await renderTourDetail({ mode: 'identified', shortStopIndex: 1 });

    await pressButton('Share');

    expect(getSharedContent(services).text).not.toMatch(/Anna|Chloé|4417|4419/);
  });

  it.each([
    ['Text and photos', 2],
    ['Text only', 0],
  ])('is shared as "%s" with %d files', async (choice, expectedFileCount) => {
    const services = await renderTourDetail({ photoCount: 2 });
    await pressButton('Share');

    await pressButton(choice);

    expect(getSharedContent(services).filePaths).toHaveLength(expectedFileCount);
  });

  it('opens one share sheet on a double press', async () => {
    const { shareSheet } = await renderTourDetail();

    await doublePressButton('Share');

    expect(shareSheet.shareContent).toHaveBeenCalledTimes(1);
  });

  it('reports a share that fails', async () => {
    const { shareSheet } = await renderTourDetail();
    failMethod(shareSheet, 'shareContent');

    await pressButton('Share');

    expect(screen.getByText('Could not share')).toBeVisible();
  });
});

describe('"Share all"', () => {
  it('joins every archived tour', async () => {
    const services = await renderArchive([{ daysAgo: 1 }, { title: 'Old town', daysAgo: 2 }]);
    await pressButton('Share all');

    await pressButton('Text only');

    expect(getSharedContent(services).text).toMatch(/Fjord walk.*Old town/s);
  });

  it('leaves out a tour that was just deleted', async () => {
    const services = await renderArchive([{ title: 'Fjord walk' }, { title: 'Old town' }]);
    await performAccessibilityAction(getButton('Old town'), 'delete');
    await pressButton('Share all');

    await pressButton('Text only');

    expect(getSharedContent(services).text).not.toContain('Old town');
  });
});

describe('a corrected count of 2 out of 4', () => {
  async function countWithCorrections() {
    const services = await renderCounter({ groupSize: 3 });
    await pressButton('+ Late joiner');
    await tapCounter(3);
    await pressButton('Undo');
    services.clock.advanceMinutes(45);
    return services;
  }

  async function archiveCorrectedCount() {
    const services = await countWithCorrections();
    await pressButton('Save stop');
    await pressButton('Save anyway');
    await finishTour();
    await openArchive();
    return services;
  }

  it('has those figures on the Counter', async () => {
    await countWithCorrections();

    expect(getCounterValue()).toHaveTextContent('2');
    expect(screen.getByText('of 4')).toBeVisible();
  });

  it('has those figures in the Archive', async () => {
    await archiveCorrectedCount();

    expect(getButton('Tour, 12 June')).toHaveTextContent(/45 min · 1 stop.*2\/4/);
  });

  it('has those figures in Tour Detail', async () => {
    await archiveCorrectedCount();

    await pressButton('Tour, 12 June');

    expect(screen.getByText('45 min')).toBeVisible();
    expect(getButton('Stop 1')).toHaveTextContent(/09:45.*2\/4/);
    expect(screen.getAllByText('2/4')).toHaveLength(2);
  });

  it('has those figures in the shared text', async () => {
    const services = await archiveCorrectedCount();
    await pressButton('Tour, 12 June');

    await pressButton('Share');

    expect(getSharedContent(services).text).toMatch(/45\smin.*Stop 1 – 09:45 – 2\/4/s);
  });
});

describe('text with quotes, emoji or template syntax', () => {
  const TYPED_TEXT = `"Å" & l'<b> 🚌 {{name}} {{place}} {{title}} $t(tabs.start) $&`;

  describe.each([
    ['Tour title', 'Edit tour'],
    ['Place', 'Edit tour'],
    ['Stop name', 'Pier'],
  ])('typed into "%s"', (label, buttonName) => {
    async function typeIntoField() {
      const services = await renderTourDetail();
      await pressButton(buttonName);
      await typeText(label, TYPED_TEXT);
      await pressButton('Done');
      return services;
    }

    it('is shown unchanged', async () => {
      await typeIntoField();

      expect(screen.getByText(TYPED_TEXT, { exact: false })).toBeVisible();
    });

    it('is shared unchanged', async () => {
      const services = await typeIntoField();

      await pressButton('Share');

      expect(getSharedContent(services).text).toContain(TYPED_TEXT);
    });
  });

  it('is shared unchanged from the notes', async () => {
    const services = await renderTourDetail();
    await typeText('Notes', TYPED_TEXT);

    await pressButton('Share');

    expect(getSharedContent(services).text).toContain(TYPED_TEXT);
  });

  it('is unchanged in a sentence about the tour', async () => {
    await renderArchive([{ title: 'Fjord walk' }, { title: TYPED_TEXT, isRunning: true }]);
    await pressButton('Fjord walk');

    await pressButton('Resume');

    expect(screen.getByText(`“${TYPED_TEXT}” is still running`, { exact: false })).toBeVisible();
  });

  it('is unchanged in a sentence about a guest', async () => {
    await renderGuests();
    await markAnnaPresent();
    await pressControl('tab', 'Here 1');
    await pressButton('Anna Müller');
    await typeText('Name', TYPED_TEXT);
    await pressButton('Done');
    await pressButton('Back');

    await pressButton('Undo');

    expect(getBanner()).toHaveTextContent(`Count removed: ${TYPED_TEXT}`);
  });
});
