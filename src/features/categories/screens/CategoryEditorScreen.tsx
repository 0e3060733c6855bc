import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { Category } from '../../../domain/category';
import { createBlankCategory } from '../../../domain/categoryEdit';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useCategories } from '../../../store/useCategories';
import { CategoryForm } from '../components/CategoryForm';
import { buildTemplateCategory } from '../templates/buildTemplateCategory';
import { TEMPLATE_IDS } from '../templates/templates';

export function CategoryEditorScreen({ route: { params = {} } }: ScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const categories = useCategories();
  const isNew = params.categoryId === undefined;

  const [initialCategory] = useState((): Category | undefined => {
    if (!isNew) {
      return categories.find(({ id }) => id === params.categoryId);
    }
    const templateId = TEMPLATE_IDS.find(id => id === params.templateId);
    return templateId
      ? buildTemplateCategory(templateId, t, clock.now())
      : createBlankCategory(t('categories.editor.titleField'), categories, clock.now());
  });

  if (!initialCategory) {
    return (
      <ScrollScreen>
        <EmptyState icon="view-grid-outline" title={t('errors.categoryNotFound')} />
      </ScrollScreen>
    );
  }
  return <CategoryForm initialCategory={initialCategory} isNew={isNew} />;
}
