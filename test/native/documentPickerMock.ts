// Mocks @react-native-documents/picker.
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const isErrorWithCode = error =>
  typeof error === 'object' && error !== null && 'code' in error;

export const pick = jest.fn(async () => [
  { uri: 'content://downloads/7', name: 'Gäste 12/06.csv', size: 812 },
]);

export const keepLocalCopy = jest.fn(async ({ files, destination }) =>
  files.map(({ uri, fileName }) => ({
    status: 'success',
    sourceUri: uri,
    localUri: encodeURI(`file:///${destination}/copy 1/${fileName}`),
  })),
);

export const saveDocuments = jest.fn(async ({ fileName }) => [
  { uri: 'content://downloads/8', name: fileName, error: null },
]);
