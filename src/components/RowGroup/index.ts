export { RowGroup } from './RowGroup';
export { RowGroupItem } from './RowGroupItem';
