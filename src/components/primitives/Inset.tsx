import { styled } from 'styled-components/native';

import { spacing } from '../../theme/tokens';

/** Applies the page margins to content outside a Group, such as buttons or a search bar. */
export const Inset = styled.View`
  gap: ${spacing.md}px;
  margin: 0 ${spacing.lg}px ${spacing.md}px;
`;

export const InsetRow = styled(Inset)`
  flex-direction: row;
`;
