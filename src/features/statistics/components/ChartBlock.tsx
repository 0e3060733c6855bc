import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { GroupContent } from '../../../components/lists/Group';
import { spacing } from '../../../theme/tokens';

/** Stacks a figure and its chart among a group's rows. Like a row, it ends with a separator. */
export const ChartBlock = styled(GroupContent)`
  gap: ${spacing.md}px;
  margin-left: ${spacing.lg}px;
  padding-left: 0;
  border-bottom-width: ${StyleSheet.hairlineWidth}px;
  border-bottom-color: ${({ theme }) => theme.colors.separator};
`;

/** A figure, with a control at the end of its line or below it. */
export const FigureLine = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;
