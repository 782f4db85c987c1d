import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { resolvePhotoPath } from '../../photos/photoFiles';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface PhotoImageProps {
  photo: Photo;
  variant: 'thumbnail' | 'full';
}

/** Fills its parent with a photo, or with a placeholder when the file is missing. */
export function PhotoImage({ photo, variant }: PhotoImageProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { fileSystem } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const handleError = useCallback(() => setIsMissing(true), []);
  if (isMissing) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.missing')}
        style={[
          StyleSheet.absoluteFill,
          styles.placeholder,
          { backgroundColor: colors.surfaceMuted },
        ]}>
        <Icon name="ImageOff" color="textSecondary" size={variant === 'full' ? 48 : 26} />
        {variant === 'full' && <AppText color="textSecondary">{t('photos.missing')}</AppText>}
      </View>
    );
  }
  return (
    <Image
      source={{ uri: fileSystem.getFileUri(resolvePhotoPath(fileSystem, photo.filePath)) }}
      resizeMode={variant === 'full' ? 'contain' : 'cover'}
      accessibilityIgnoresInvertColors
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
