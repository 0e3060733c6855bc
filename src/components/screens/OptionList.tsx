import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import { spacing } from '../../theme/tokens';
import { UNANCHORED_POSITION } from '../lists/contentPosition';
import { GroupCell, GroupHeader } from '../lists/Group';
import { Row } from '../lists/Row';
import { Checkbox } from '../primitives/Checkbox';
import type { IconName } from '../primitives/Icon';
import { Inset } from '../primitives/Inset';
import { SearchBar } from '../primitives/SearchBar';
import { EmptyState, NoResultsState } from '../states/EmptyState';
import { KeyboardScreen } from './Screen';
import { useScrollProps } from './useScrollProps';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** Consecutive options with the same section form one group under that header. */
  section?: string;
  isDisabled?: boolean;
}

export interface OptionListContent<Value extends OptionValue> {
  options: readonly Option<Value>[];
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  /** Page content before and after the options. */
  header?: ReactElement;
  footer?: ReactElement;
}

interface OptionListProps<Value extends OptionValue> extends OptionListContent<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (OptionValue | undefined)[];
  onPress: (value: Value) => unknown;
}

export function OptionList<Value extends OptionValue>({
  options,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  header,
  footer,
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({ hasKeyboardInset: true, paddingTop: spacing.xs });
  const [query, setQuery] = useState('');
  const visibleOptions = filterOptions(options, query);

  function renderOption({ item: option, index }: { item: Option<Value>; index: number }) {
    const isSelected = selectedValues.includes(option.value);
    const isFirst = index === 0 || visibleOptions[index - 1]?.section !== option.section;
    const isLast =
      index === visibleOptions.length - 1 || visibleOptions[index + 1]?.section !== option.section;
    return (
      <OptionContainer $isLast={isLast}>
        {isFirst && option.section ? <GroupHeader>{option.section}</GroupHeader> : null}
        <GroupCell isFirst={isFirst} isLast={isLast}>
          <Row
            role={role}
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.subtitle}
            value={option.detail}
            icon={option.icon}
            iconColor={option.iconColor}
            hasCheckmark={role === 'radio' && isSelected}
            trailing={role === 'checkbox' && <Checkbox shape="circle" isChecked={isSelected} />}
            isDisabled={option.isDisabled}
            onPress={() => onPress(option.value)}
          />
        </GroupCell>
      </OptionContainer>
    );
  }

  return (
    <KeyboardScreen>
      {isSearchable && (
        <Inset>
          <SearchBar label={t('common.search')} value={query} onChangeText={setQuery} />
        </Inset>
      )}
      <FlashList
        {...scrollProps}
        data={visibleOptions}
        keyExtractor={option => JSON.stringify([option.section, option.value])}
        renderItem={renderOption}
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          options.length > 0 ? (
            <NoResultsState />
          ) : (
            <EmptyState icon="playlist-remove" title={t('common.noOptions')} />
          )
        }
      />
    </KeyboardScreen>
  );
}

function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
) {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return options;
  return options.filter(({ label, subtitle, detail, section }) => {
    const text = normalizeSearchText([label, subtitle, detail, section].join(' '));
    return terms.every(term => text.includes(term));
  });
}

const OptionContainer = styled.View<{ $isLast: boolean }>`
  padding-bottom: ${({ $isLast }) => ($isLast ? spacing.lg : 0)}px;
`;
