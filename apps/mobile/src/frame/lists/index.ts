export { CardList } from './CardList';
export { OptionMenu } from './OptionMenu';
export { PaneTitle } from './PaneTitle';
export { RecordCard } from './RecordCard';
export { StatusFilter } from './StatusFilter';
export { useLastAnswer } from './useLastAnswer';
