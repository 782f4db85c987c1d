import { AccessibilityInfo } from 'react-native';
import { pressButton, readCard, renderCounter, typeText } from '../renderApp';

async function renderDuplicateRead() {
  const services = await renderCounter({ groupSize: 5, mode: 'identified' });
  await readCard(services, '04A1B2C3');
  await readCard(services, '04A1B2C3');
  return services;
}

it('announces a second duplicate with the same text', async () => {
  const services = await renderDuplicateRead();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await readCard(services, '04A1B2C3');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('does not repeat a read result while the stop is renamed', async () => {
  await renderDuplicateRead();
  await pressButton('Edit stop');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await typeText('Stop name', 'Pier');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
