import type { Category } from '../../src/domain/category';
import type { Field } from '../../src/domain/field';
import type { Language } from '../../src/domain/settings';
import {
  buildTemplateCategory,
  listTemplateFieldKeys,
} from '../../src/features/categories/templates/buildTemplateCategory';
import {
  TEMPLATE_IDS,
  type TemplateId,
  TEMPLATES,
} from '../../src/features/categories/templates/templates';
import { createTranslator } from '../../src/i18n/createI18n';

/** A template's category, with access to its fields and choices by their template keys. */
export interface SampleCategory {
  category: Category;
  getField(fieldKey: string): Field;
  getChoice(fieldKey: string, choiceKey: string): string;
}

export type SampleCategories = Record<TemplateId, SampleCategory>;

function indexCategory(templateId: TemplateId, category: Category): SampleCategory {
  const fieldKeys: string[] = listTemplateFieldKeys(templateId);

  function getField(fieldKey: string): Field {
    const field = category.fields[fieldKeys.indexOf(fieldKey)];
    if (!field) {
      throw new Error(`Template ${templateId} has no field ${fieldKey}`);
    }
    return field;
  }

  function getChoice(fieldKey: string, choiceKey: string): string {
    const field = getField(fieldKey);
    const templateField = TEMPLATES[templateId].fields.find(({ key }) => key === fieldKey);
    const choiceKeys: string[] = templateField?.type === 'dropdown' ? templateField.choiceKeys : [];
    const choices = field.type === 'dropdown' ? field.options.choices : [];
    const choice = choices[choiceKeys.indexOf(choiceKey)];
    if (!choice) {
      throw new Error(`Field ${fieldKey} of template ${templateId} has no choice ${choiceKey}`);
    }
    return choice;
  }

  return { category, getField, getChoice };
}

export function buildSampleCategories(language: Language, createdAt: number): SampleCategories {
  const t = createTranslator(language);
  const entries = TEMPLATE_IDS.map(templateId => [
    templateId,
    indexCategory(templateId, buildTemplateCategory(templateId, t, createdAt)),
  ]);
  return Object.fromEntries(entries) as SampleCategories;
}
