import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useTagSuggestions } from '../../store/useTagSuggestions';
import { spacing } from '../../theme/tokens';
import { Chip } from '../primitives/Chip';
import { ScrollingChipRow } from '../primitives/ChipRow';

interface TagSuggestionsProps {
  query: string;
  chosenTags: readonly string[];
  onSelect: (tag: string) => void;
}

export function TagSuggestions({ query, chosenTags, onSelect }: TagSuggestionsProps) {
  const { t } = useTranslation();
  const tags = useTagSuggestions(query, chosenTags);

  if (tags.length === 0) return null;
  return (
    <FullWidthChipRow>
      {tags.map(tag => (
        <Chip
          key={tag}
          placement="surface"
          tone="accent"
          icon="plus"
          label={tag}
          accessibilityLabel={t('fields.addTag', { tag })}
          onPress={() => onSelect(tag)}
        />
      ))}
    </FullWidthChipRow>
  );
}

const FullWidthChipRow = styled(ScrollingChipRow)`
  margin: 0 -${spacing.lg}px;
`;
