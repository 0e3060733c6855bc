import type { TFunction } from 'i18next';

import { type Category, createField, createTitleField } from '../../../domain/category';
import {
  type Field,
  type FieldConfiguration,
  getDefaultConfiguration,
} from '../../../domain/field';
import { createId } from '../../../domain/id';
import { type TemplateId, TEMPLATES } from './templates';
import type { TemplateConfiguration, TemplateField, TemplateFieldKey } from './templateTypes';

/** Returns an unsaved category with new ids, in the language of `t`. */
export function buildTemplateCategory(templateId: TemplateId, t: TFunction, now: number): Category {
  const { icon, color, titleKey, fields } = TEMPLATES[templateId];
  return {
    id: createId(),
    name: t(`templates.names.${templateId}`),
    icon,
    color,
    isRepeatable: fields.some(field => field.isRepeatable),
    fields: [
      createTitleField(t(`templates.fields.${titleKey}`), now),
      ...fields.map(field => buildField(field, t, now)),
    ],
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the key of each field that `buildTemplateCategory` creates, in the same order. */
export function listTemplateFieldKeys(templateId: TemplateId): TemplateFieldKey[] {
  const { titleKey, fields } = TEMPLATES[templateId];
  return [titleKey, ...fields.map(field => field.key)];
}

function buildField(field: TemplateField, t: TFunction, now: number): Field {
  const { key, isShownOnCard = false, isRepeatable = false } = field;
  return createField(
    t(`templates.fields.${key}`),
    { ...translateConfiguration(field, t), isShownOnCard, isRepeatable },
    now,
  );
}

function translateConfiguration(field: TemplateConfiguration, t: TFunction): FieldConfiguration {
  switch (field.type) {
    case 'dropdown': {
      const choices = field.choiceKeys.map(key => t(`templates.choices.${key}`));
      return { type: field.type, options: { choices } };
    }
    case 'number': {
      const unit = field.unitKey ? t(`templates.units.${field.unitKey}`) : '';
      return { type: field.type, options: { unit } };
    }
    case 'amount':
      return { type: field.type, options: field.options };
    case 'date':
      return { type: field.type, options: field.options };
    case 'alertDate':
      return { type: field.type, options: field.options };
    default:
      return getDefaultConfiguration(field.type);
  }
}
