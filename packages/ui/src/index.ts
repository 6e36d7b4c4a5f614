export { BarChart } from './charts/BarChart';
export { ProgressChart } from './charts/ProgressChart';
export { AgingBar, ShareBar } from './components/AgingBar';
export { Card } from './components/Card';
export { FigureCard } from './components/FigureCard';
export { Icon, type IconName } from './components/Icon';
export { LinkText } from './components/LinkText';
export { RecordHeader } from './components/RecordHeader';
export { Skeleton } from './components/Skeleton';
export { Banner, EmptyState, NotConnected } from './components/states';
export { StatusChip } from './components/StatusChip';
export { TargetBar } from './components/TargetBar';
export { Text } from './components/Text';
export { type Headline, Tile } from './components/Tile';
export { currentState, toggleState, Touchable } from './components/Touchable';
export { Breadcrumbs } from './controls/Breadcrumbs';
export { Button, FilterChip, IconButton } from './controls/Button';
export { ConfirmDialog } from './controls/ConfirmDialog';
export { useBorrowedFocus } from './controls/keyboard';
export { SearchBox } from './controls/SearchBox';
export { SegmentedControl } from './controls/SegmentedControl';
export { SelectMenu, type SelectOption } from './controls/SelectMenu';
export { createFormatter, FormatProvider, type Formatter, useFormat } from './format/FormatProvider';
export { DASH, unbroken } from './format/numbers';
export {
  changeRemark,
  NOT_CONNECTED,
  paceRemark,
  type Remark,
  shownMarginChange,
  uncostedText,
} from './format/remarks';
export { ListDetail, Stack, Toolbar, useFitsListDetail } from './layout/containers';
export { Columns, Grid } from './layout/Grid';
export { useContentWidth, useIsNarrow, useMeasuredWidth } from './layout/width';
export { renderOrderedScroller } from './table/readingOrder';
export { Table } from './table/Table';
export type { Column } from './table/types';
export { ThemeProvider } from './theme/ThemeProvider';
export { useColors, useNavigationTheme } from './theme/themes';
export { type Accent, RADIUS, SIDE_LIST_WIDTH, SPACE, type Tone, TOUCH_TARGET, WIDE_WINDOW } from './theme/tokens';
