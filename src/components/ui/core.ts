// The components of Welcome and Home. Code in the web build's first chunk imports this file, because
// index.ts would bring the form controls with it.
export { Avatar } from './Avatar';
export { Badge, IconTile } from './Badge';
export { Button, type ButtonProps } from './Button';
export { Card, Divider, HeroPanel, RowGroup } from './Card';
export { ConfirmDialog } from './ConfirmDialog';
export { EmptyMessage } from './EmptyMessage';
export { Decoration } from './Decoration';
export { Icon, type IconSource } from './Icon';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { ErrorNotice, Notice } from './Notice';
export { QueryContent, type QueryState } from './QueryContent';
export { Screen } from './Screen';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Column, Row } from './Stack';
export { Text } from './Text';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useReducedMotion } from '../../hooks/useReducedMotion';
export { useTileStyle, useWrappingStyle } from './wrappingStyles';
