import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { TFunction } from 'i18next';

import type { IconName } from '../../../components/primitives/Icon';
import { LANGUAGES } from '../../../domain/settings';
import { normalizeSearchText, splitSearchTerms } from '../../../domain/text';
import { CURATED_SECTIONS } from './curatedIcons';

export interface IconOption {
  name: IconName;
  label: string;
  searchText: string;
}

export interface IconSection {
  title: string;
  icons: IconOption[];
}

/**
 * Returns a function that lists the sections matching a query. A blank query lists the curated
 * icons. Those match in every language; the rest of the font matches by English name.
 */
export function createIconSearch(t: TFunction): (query: string) => IconSection[] {
  const curatedSections = listCuratedSections(t);
  const moreSection = { title: t('categories.icons.sections.more'), icons: listUncuratedIcons() };

  return function searchIcons(query) {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) {
      return curatedSections;
    }
    const isMatch = (icon: IconOption) => terms.every(term => icon.searchText.includes(term));
    return [...curatedSections, moreSection]
      .map(section => ({ ...section, icons: section.icons.filter(isMatch) }))
      .filter(section => section.icons.length > 0);
  };
}

function listCuratedSections(t: TFunction): IconSection[] {
  return CURATED_SECTIONS.map(({ key, iconNames }) => {
    const titles = LANGUAGES.map(lng => t(`categories.icons.sections.${key}`, { lng }));
    const icons = iconNames.map(name => {
      const keywords = LANGUAGES.map(lng => t(`categories.icons.keywords.${name}`, { lng }));
      return {
        name,
        label: t(`categories.icons.keywords.${name}`),
        searchText: normalizeSearchText([name, ...keywords, ...titles].join(' ')),
      };
    });
    return { title: t(`categories.icons.sections.${key}`), icons };
  });
}

function listUncuratedIcons(): IconOption[] {
  const curatedNames = new Set<IconName>(CURATED_SECTIONS.flatMap(section => section.iconNames));
  return (Object.keys(glyphMap) as IconName[])
    .filter(name => !curatedNames.has(name))
    .map(name => ({ name, label: name, searchText: name }));
}
