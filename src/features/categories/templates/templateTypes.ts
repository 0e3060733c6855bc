import type { IconName } from '../../../components/primitives/Icon';
import type { FieldConfiguration } from '../../../domain/field';
import type { templates as strings } from '../../../i18n/locales/en/templates';

// Each key selects a string under `templates`, so it is the same in every language.
export type TemplateFieldKey = keyof typeof strings.fields;
export type TemplateChoiceKey = keyof typeof strings.choices;
type TemplateUnitKey = keyof typeof strings.units;

/** Like `FieldConfiguration`, with keys in place of the options that are translated. */
export type TemplateConfiguration =
  | { type: 'dropdown'; choiceKeys: TemplateChoiceKey[] }
  | { type: 'number'; unitKey?: TemplateUnitKey }
  | Extract<FieldConfiguration, { type: 'amount' | 'date' | 'alertDate' }>
  | { type: 'text' | 'tags' | 'phone' | 'email' | 'url' | 'photo' | 'switch' | 'checkbox' };

export type TemplateField = TemplateConfiguration & {
  key: TemplateFieldKey;
  isShownOnCard?: boolean;
  isRepeatable?: boolean;
};

export interface Template {
  icon: IconName;
  color: string;
  titleKey: 'title' | 'name';
  /** The fields after the title field. */
  fields: TemplateField[];
}
