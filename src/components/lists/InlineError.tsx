import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { spacing, typography } from '../../theme/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useErrorAnchor } from '../screens/ErrorScrollArea';

/** A validation message. The enclosing form scrolls to the first one after a submit. */
export function InlineError({ message }: { message: string }) {
  const anchorRef = useErrorAnchor(message);
  return (
    <View ref={anchorRef} accessible role="alert" aria-label={message} aria-live="polite">
      <Line>
        <IconContainer>
          <Icon name="alert-circle" size={14} tone="danger" />
        </IconContainer>
        <Message variant="caption" tone="danger">
          {message}
        </Message>
      </Line>
    </View>
  );
}

const Line = styled.View`
  flex-direction: row;
  gap: ${spacing.xs}px;
  padding-top: 2px;
`;

const IconContainer = styled.View`
  height: ${typography.caption.lineHeight}px;
  justify-content: center;
`;

const Message = styled(Text)`
  flex: 1;
`;
