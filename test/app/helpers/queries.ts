import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getCounterValue() {
  return screen.getByTestId('counter-value');
}

export function getBanner() {
  return screen.getByTestId('read-result-banner');
}

export function queryRunningTourCard() {
  return screen.queryByTestId('running-tour-card');
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
