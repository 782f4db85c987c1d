import { safeParse } from 'valibot';
import { createStopFormSchema, stepGroupSize } from './stopForm';

function parseForm(values, initialGroupSize = null) {
  const schema = createStopFormSchema(initialGroupSize);
  return safeParse(schema, { name: '', direction: 'up', mode: 'simple', ...values });
}

describe('the group size field', () => {
  it.each([
    ['1', 1],
    ['999', 999],
    [' 48 ', 48],
    ['048', 48],
    ['', null],
  ])('reads "%s" as %s', (text, groupSize) => {
    expect(parseForm({ groupSize: text })).toMatchObject({ success: true, output: { groupSize } });
  });

  it.each(['0', '1000', '4.5', '4,5', '-3', 'abc', '12a', '1e2', '0x10', '4 8'])(
    'refuses "%s" at the field',
    groupSize => {
      const { issues } = parseForm({ groupSize });

      expect(issues).toMatchObject([{ message: 'invalidGroupSize', path: [{ key: 'groupSize' }] }]);
    },
  );

  it.each(['', ' '])('refuses "%s" when counting down', groupSize => {
    const { issues } = parseForm({ groupSize, direction: 'down' });

    expect(issues).toMatchObject([{ message: 'groupSizeRequired', path: [{ key: 'groupSize' }] }]);
  });

  it('accepts a prefilled size that late joiners raised above 999', () => {
    expect(parseForm({ groupSize: '1001' }, 1001).success).toBe(true);
  });
});

describe('stepGroupSize', () => {
  it.each([
    ['', 1, '1'],
    ['48', 1, '49'],
    ['48', -1, '47'],
    ['1', -1, ''],
    ['abc', 1, '1'],
    ['999', 1, '999'],
  ])('takes "%s" by %i to "%s"', (text, delta, expectedText) => {
    expect(stepGroupSize(text, delta)).toBe(expectedText);
  });

  it('never lowers a raised size on plus', () => {
    expect(stepGroupSize('1001', 1)).toBe('1001');
  });
});
