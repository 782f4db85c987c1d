import { AppText } from '../AppText';

export interface ScreenTitleProps {
  title: string;
}

/** A large title that ends in an accent dot, unless it brings its own punctuation. */
export function ScreenTitle({ title }: ScreenTitleProps) {
  return (
    <AppText role="heading" aria-label={title} variant="title">
      {title}
      {!/[.!?…]$/.test(title) && (
        <AppText variant="title" color="primary">
          .
        </AppText>
      )}
    </AppText>
  );
}
