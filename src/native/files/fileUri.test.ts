import { toFilePath, toFileUri } from './fileUri';

it('escapes the characters that have a meaning in a URI', () => {
  expect(toFileUri('/cache/Tromsø #1 100%?.txt')).toBe(
    'file:///cache/Troms%C3%B8%20%231%20100%25%3F.txt',
  );
});

it.each(['file:///cache/a%20b.jpg', 'file:/cache/a%20b.jpg'])('converts %s to a path', uri => {
  expect(toFilePath(uri)).toBe('/cache/a b.jpg');
});

it('throws for another scheme', () => {
  expect(() => toFilePath('content://media/1')).toThrow('Expected a file URI');
});
