import { Icon, type IconName } from '../Icon';
import { Row, type RowProps } from '../Row';
import { Tile } from '../Tile';

export interface LinkRowProps extends Pick<RowProps, 'title' | 'caption' | 'maxCaptionLines'> {
  icon: IconName;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ icon, ...rowProps }: LinkRowProps) {
  return (
    <Row {...rowProps} leading={<Tile icon={icon} />} trailing={<Icon name="ChevronRight" />} />
  );
}
