import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const INPUT_STYLE = { flex: 1, minHeight: sizes.touchTarget };

interface SearchBarProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({ label, value, onChangeText, ...props }: SearchBarProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <Container>
      <Icon name="magnify" size={22} tone="secondary" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        placeholderTextColor={tints.neutral.text}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={INPUT_STYLE}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          size={18}
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding-left: ${spacing.md}px;
  border-radius: ${radii.md}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;
