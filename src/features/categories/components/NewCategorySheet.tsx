import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import type { Option } from '../../../components/screens/OptionList';
import { OptionSheet } from '../../../components/screens/OptionSheet';
import { TEMPLATE_IDS, type TemplateId, TEMPLATES } from '../templates/templates';

/** Offers a blank category or a template, and opens the Category Editor with the choice. */
export function NewCategorySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  const options: Option<TemplateId | null>[] = [
    {
      value: null,
      label: t('categories.list.blank'),
      subtitle: t('categories.list.blankDescription'),
      icon: 'plus',
      iconColor: colors.accent,
    },
    ...TEMPLATE_IDS.map(templateId => ({
      value: templateId,
      label: t(`templates.names.${templateId}`),
      subtitle: t(`templates.descriptions.${templateId}`),
      icon: TEMPLATES[templateId].icon,
      iconColor: TEMPLATES[templateId].color,
      section: t('categories.list.templates'),
    })),
  ];

  return (
    <OptionSheet
      title={t('categories.newCategory')}
      options={options}
      onSelect={templateId =>
        navigation.navigate('CategoryEditor', { templateId: templateId ?? undefined })
      }
      onClose={onClose}
    />
  );
}
