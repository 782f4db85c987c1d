import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';

export interface ScreenTitleProps {
  title: string;
}

/** A large title that ends in an accent dot, unless it brings its own punctuation. */
export function ScreenTitle({ title }: ScreenTitleProps) {
  const { isSmallPhone } = useWindowLayout();
  const variant = isSmallPhone ? 'smallTitle' : 'title';
  return (
    <AppText role="heading" aria-label={title} variant={variant}>
      {title}
      {!/[.!?…]$/.test(title) && (
        <AppText variant={variant} color="primary">
          .
        </AppText>
      )}
    </AppText>
  );
}
