import { Icon } from '../Icon';
import { Row } from '../Row';

export interface OptionRowProps {
  title: string;
  caption?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow(props: OptionRowProps) {
  const mark = props.isChecked ? (
    <Icon name="CircleCheck" color="primary" size={24} />
  ) : (
    <Icon name="Circle" color="outline" size={24} />
  );
  return <Row {...props} trailing={mark} />;
}
