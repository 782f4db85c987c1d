// Mocks the native module of @bam.tech/react-native-image-resizer (ImageResizer.mm).
const IMAGE_SIZE_BY_URI = {
  'file:///cache/landscape.jpg': [4000, 3000],
  'file:///cache/portrait%201.jpg': [3000, 4000],
  'file:///cache/small.png': [640, 480],
};

export const imageResizerModule = {
  lastOutput: null,

  async createResizedImage(
    uri,
    maxWidth,
    maxHeight,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  ) {
    if (!(uri in IMAGE_SIZE_BY_URI)) {
      throw new Error('Unable to load source image from path');
    }
    const [width, height] = IMAGE_SIZE_BY_URI[uri];
    const selectScale = mode === 'cover' ? Math.max : Math.min;
    const fittingScale = selectScale(maxWidth / width, maxHeight / height);
    const scale = onlyScaleDown ? Math.min(fittingScale, 1) : fittingScale;
    imageResizerModule.lastOutput = { format, quality, rotation, keepMeta };
    return {
      path: `${outputPath ?? '/cache'}/resized.jpg`,
      size: 250_000,
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    };
  },
};
