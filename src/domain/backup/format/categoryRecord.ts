import { z } from 'zod';

import { type Category, categorySchema } from '../../category';
import { choiceEditSchema, type Field, type FieldConfiguration } from '../../field';
import { alertOffsetsRecordSchema, dateTimeSchema, encodeDateTime } from './primitives';

const configurationRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal(['text', 'tags', 'phone', 'email', 'url', 'switch', 'checkbox']),
    options: z.object({}),
  }),
  z.object({
    type: z.literal('amount'),
    options: z.object({ currency: z.string().nullable(), includeInTotals: z.boolean() }),
  }),
  z.object({ type: z.literal('number'), options: z.object({ unit: z.string() }) }),
  z.object({ type: z.literal('date'), options: z.object({ statisticsDate: z.boolean() }) }),
  z.object({
    type: z.literal('alertDate'),
    options: z.object({ alertOffsetsDays: alertOffsetsRecordSchema }),
  }),
  z.object({ type: z.literal('photo'), options: z.object({ maxPhotos: z.int() }) }),
  z.object({
    type: z.literal('dropdown'),
    options: z.object({
      choices: z.array(z.string()),
      choiceEdits: z.array(choiceEditSchema).optional(),
    }),
  }),
]);

type ConfigurationRecord = z.infer<typeof configurationRecordSchema>;

const fieldRecordSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    required: z.boolean(),
    showOnCard: z.boolean(),
    repeatable: z.boolean(),
    updatedAt: dateTimeSchema,
  })
  .and(configurationRecordSchema)
  .transform((record): Field => ({
    id: record.id,
    label: record.label,
    ...decodeConfiguration(record),
    isRequired: record.required,
    isShownOnCard: record.showOnCard,
    isRepeatable: record.repeatable,
    updatedAt: record.updatedAt,
  }));

export const categoryRecordSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    icon: z.string(),
    color: z.string(),
    repeatable: z.boolean(),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    fields: z.array(fieldRecordSchema),
  })
  .transform(({ repeatable, ...record }): Category => ({ ...record, isRepeatable: repeatable }))
  .pipe(categorySchema);

function decodeConfiguration(record: ConfigurationRecord): FieldConfiguration {
  switch (record.type) {
    case 'amount': {
      const { currency, includeInTotals } = record.options;
      return { type: 'amount', options: { currency, isInTotals: includeInTotals } };
    }
    case 'date':
      return { type: 'date', options: { isStatisticsDate: record.options.statisticsDate } };
    default:
      return record;
  }
}

function encodeConfiguration(configuration: FieldConfiguration): ConfigurationRecord {
  switch (configuration.type) {
    case 'amount': {
      const { currency, isInTotals } = configuration.options;
      return { type: 'amount', options: { currency, includeInTotals: isInTotals } };
    }
    case 'date':
      return { type: 'date', options: { statisticsDate: configuration.options.isStatisticsDate } };
    default:
      // Parsing drops the properties of a field that are not part of its configuration.
      return configurationRecordSchema.parse(configuration satisfies ConfigurationRecord);
  }
}

export function encodeCategory(category: Category): z.input<typeof categoryRecordSchema> {
  return {
    id: category.id,
    name: category.name,
    icon: category.icon,
    color: category.color,
    repeatable: category.isRepeatable,
    createdAt: encodeDateTime(category.createdAt),
    updatedAt: encodeDateTime(category.updatedAt),
    fields: category.fields.map(field => ({
      id: field.id,
      label: field.label,
      ...encodeConfiguration(field),
      required: field.isRequired,
      showOnCard: field.isShownOnCard,
      repeatable: field.isRepeatable,
      updatedAt: encodeDateTime(field.updatedAt),
    })),
  };
}
