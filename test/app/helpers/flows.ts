import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import {
  changeAppState,
  pressButton,
  pressControl,
  renderStart,
  runAction,
  runTimers,
  typeText,
} from '../../renderApp';
import { storeTour } from './tours';

/** Launches the App at Start with one stored tour per entry of `tours`. */
export async function renderWithTours(tours) {
  const services = createFakeServices();
  for (const tour of tours) {
    await storeTour(services, tour);
  }
  return renderStart(services);
}

export function renderRunningTour(tour) {
  return renderWithTours([{ ...tour, isRunning: true }]);
}

/** Opens the Counter at the second stop of a tour whose guests hold `TICKETS`. */
export async function renderGuestCounter() {
  const services = await renderRunningTour({ mode: 'identified', stopNames: ['Pier'] });
  await pressButton('Count again');
  return services;
}

export async function renderArchive(tours) {
  const services = await renderWithTours(tours);
  await openArchive();
  return services;
}

export async function renderTourDetail(tour = {}) {
  const services = await renderWithTours([tour]);
  await pressButton('Fjord walk');
  return services;
}

export async function renderSettings(tours = []) {
  const services = await renderWithTours(tours);
  await pressButton('Settings');
  return services;
}

export function openArchive() {
  return pressControl('tab', 'Archive');
}

export async function finishTour() {
  await pressButton('Tour options');
  await pressButton('Finish');
}

export async function renderScanner(cameraPermission = 'granted') {
  const services = await renderGuestCounter();
  setCameraPermission(services, cameraPermission);
  await pressButton('Scan codes');
  return services;
}

export function setCameraPermission({ permissions }, cameraPermission) {
  permissions.checkCamera.mockResolvedValue(cameraPermission);
  permissions.requestCamera.mockResolvedValue(cameraPermission);
}

export async function advanceTutorial(cardCount) {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton('Continue');
  }
}

export async function previewTypedGuests(text) {
  await typeText('Type or paste names', text);
  await pressButton('Continue');
}

/** `content` is a text or its bytes. */
export function chooseFile({ filePicker }, name, content) {
  filePicker.setPickedFile({ name, bytes: Uint8Array.from(Buffer.from(content)) });
  return pressButton('Choose file');
}

/** Previews `text` as an addition to the guests of `renderGuestCounter`. */
export async function renderOpenStopPreview(text) {
  await renderGuestCounter();
  await pressButton('Who’s missing');
  await pressButton('Add guests');
  await previewTypedGuests(text);
}

export async function visitAnotherApp() {
  await changeAppState('background');
  await changeAppState('active');
}

export async function renderGuests() {
  const services = await renderGuestCounter();
  await pressButton('Who’s missing');
  return services;
}

/** Anna is the first row. The delay lets her row leave the list of missing guests. */
export async function markAnnaPresent() {
  const [button] = screen.getAllByRole('button', { name: 'Here' });
  await runAction(() => fireEvent.press(button));
  await runTimers(1000);
}
