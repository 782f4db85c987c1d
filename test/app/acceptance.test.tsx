import { screen } from '@testing-library/react-native';
import { pressButton, renderCounter, tapCounter } from '../renderApp';

it('3: shows 2 after three taps and an Undo', async () => {
  await renderCounter();
  await tapCounter(3);

  await pressButton('Undo');

  expect(screen.getByTestId('counter-value')).toHaveTextContent('2');
});
