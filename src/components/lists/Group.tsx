import { Children, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { radii, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';

interface GroupProps {
  header?: string;
  footer?: string;
  /** Shown when there are no children. */
  placeholder?: string;
  /** Pads content that is not made of rows, such as a chart. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Group({ header, footer, placeholder, isPadded, style, children }: GroupProps) {
  const isEmpty = Children.toArray(children).length === 0;
  const content = isPadded ? <GroupContent>{children}</GroupContent> : children;
  return (
    <Container style={style}>
      {header ? <GroupHeader>{header}</GroupHeader> : null}
      <GroupCell isFirst isLast>
        {isEmpty && placeholder ? <Placeholder>{placeholder}</Placeholder> : content}
      </GroupCell>
      {footer ? <GroupFooter>{footer}</GroupFooter> : null}
    </Container>
  );
}

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a group's surface, for the rows of a virtualized list. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps) {
  return (
    <Surface $topRadius={isFirst ? radii.md : 0} $bottomRadius={isLast ? radii.md : 0}>
      <Rows $isLast={isLast}>{children}</Rows>
    </Surface>
  );
}

export const GroupHeader = styled(Text).attrs({
  role: 'heading',
  variant: 'caption',
  tone: 'secondary',
})`
  padding: ${spacing.xs}px ${spacing.xxxl}px ${spacing.sm}px;
`;

export const GroupFooter = styled(Text).attrs({ variant: 'caption', tone: 'secondary' })`
  padding: ${spacing.sm}px ${spacing.xxxl}px 0;
`;

export const GroupContent = styled.View`
  padding: ${spacing.lg}px;
`;

const Container = styled.View`
  margin-bottom: ${spacing.lg}px;
`;

const Surface = styled.View<{ $topRadius: number; $bottomRadius: number }>`
  margin: 0 ${spacing.lg}px;
  overflow: hidden;
  border-top-left-radius: ${({ $topRadius }) => $topRadius}px;
  border-top-right-radius: ${({ $topRadius }) => $topRadius}px;
  border-bottom-left-radius: ${({ $bottomRadius }) => $bottomRadius}px;
  border-bottom-right-radius: ${({ $bottomRadius }) => $bottomRadius}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

// Every Cell draws a bottom separator. The negative margin moves the last one outside Surface.
const Rows = styled.View<{ $isLast: boolean }>`
  margin-bottom: ${({ $isLast }) => ($isLast ? -1 : 0)}px;
`;

const Placeholder = styled(Text).attrs({
  variant: 'secondary',
  tone: 'secondary',
  align: 'center',
})`
  padding: ${spacing.xxl}px ${spacing.lg}px;
`;
