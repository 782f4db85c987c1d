export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri: string): string {
  const encodedPath = /^file:(?:\/\/)?(\/.*)$/.exec(uri)?.[1];
  if (encodedPath === undefined) {
    throw new Error(`Expected a file URI: uri=${uri}`);
  }
  return decodeURIComponent(encodedPath);
}
