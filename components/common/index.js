// The UI kit. It depends on no feature module and not on Firebase.

export { default as AcceptDeclineButtons } from './AcceptDeclineButtons';
export { default as ActionMenu } from './ActionMenu';
export { default as AddressField } from './AddressField';
export { default as Badge } from './Badge';
export { default as Banner } from './Banner';
export { default as BlueprintBackdrop } from './BlueprintBackdrop';
export { default as BrandMark } from './BrandMark';
export { default as Button } from './Button';
export { default as Card } from './Card';
export { default as Checkbox } from './Checkbox';
export { default as Chip } from './Chip';
export { default as ChipGroup } from './ChipGroup';
export { default as DateField } from './DateField';
export { default as Dialog } from './Dialog';
export { default as DialogScrollView, renderDialogScrollView } from './DialogScrollView';
export { default as Divider } from './Divider';
export { default as Dropdown } from './Dropdown';
export { default as EmptyState } from './EmptyState';
export { default as ErrorBoundary } from './ErrorBoundary';
export { default as FailureNotice } from './FailureNotice';
export { default as FieldFrame } from './FieldFrame';
export { default as FormField } from './FormField';
export { default as HtmlViewer } from './HtmlViewer';
export { default as Icon } from './Icon';
export { default as IconButton } from './IconButton';
export { default as ListRow } from './ListRow';
export { default as LoadingState } from './LoadingState';
export { default as ModalWindow } from './ModalWindow';
export { default as MoveControls } from './MoveControls';
export { default as ParsedField } from './ParsedField';
export { default as PdfViewer } from './PdfViewer';
export { default as ProgressBar } from './ProgressBar';
export { default as ProgressCard } from './ProgressCard';
export { default as QueryState } from './QueryState';
export { default as Row } from './Row';
export { default as Screen } from './Screen';
export { default as ScrollPane } from './ScrollPane';
export { default as SearchField } from './SearchField';
export { default as SegmentedControl } from './SegmentedControl';
export { default as StatusChip } from './StatusChip';
export { default as SwitchRow } from './SwitchRow';
export { default as Text } from './Text';
export { default as TextField } from './TextField';
export { default as ToastHost } from './ToastHost';
export { default as Toggle } from './Toggle';
export { default as TopTabs } from './TopTabs';
export { default as Touchable } from './Touchable';
export { default as TwoPane } from './TwoPane';
export { default as VirtualList } from './VirtualList';
export { ScreenSlotsContext, SubmitContext } from './contexts';
export { createLazyComponent } from './createLazyComponent';
export { KeyboardProvider } from './keyboardViews';
export { useToastInset } from './toastClearance';
export {
  hideToast,
  showError,
  showNotice,
  showPushNotice,
  showUndo,
  suppressNotices,
} from './toasts';
