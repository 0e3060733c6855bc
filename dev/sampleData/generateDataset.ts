import { ITEM_BATCH_SIZE } from '../../src/db/items/writeItems';
import type { Language } from '../../src/domain/settings';
import { type TemplateId, TEMPLATES } from '../../src/features/categories/templates/templates';
import type { TemplateField } from '../../src/features/categories/templates/templateTypes';
import { buildDataset, type Dataset, MAX_ITEM_AGE_DAYS } from './dataset';
import { type CategorizedItem, SAMPLE_ITEMS } from './items';
import { createRandom, type Random } from './random';
import type { SampleEntry, SampleValue, SampleValues } from './sampleItem';

const PHOTO_PROBABILITY = 0.08;
const TRASH_PROBABILITY = 0.01;
const MAX_TRASH_AGE_DAYS = 25;
const MAX_ENTRY_COUNT = 10;

function varyValue(random: Random, field: TemplateField, value: SampleValue): SampleValue {
  switch (field.type) {
    case 'amount':
    case 'number': {
      const variedValue = Number(value) * (0.6 + 0.8 * random.getFraction());
      return Number(variedValue.toFixed(Number.isInteger(value) ? 0 : 1));
    }
    case 'alertDate':
      return random.getInteger(-180, 720);
    case 'dropdown':
      return random.pickElement(field.choiceKeys);
    default:
      return value;
  }
}

function varyValues(random: Random, templateId: TemplateId, values: SampleValues): SampleValues {
  return Object.fromEntries(
    TEMPLATES[templateId].fields.flatMap(field => {
      const value = values[field.key];
      return value === undefined ? [] : [[field.key, varyValue(random, field, value)]];
    }),
  );
}

function generateEntries(
  random: Random,
  { templateId, entries }: CategorizedItem,
  maxDaysAgo: number,
): SampleEntry[] {
  if (!entries) {
    return [];
  }
  return Array.from({ length: random.getInteger(0, MAX_ENTRY_COUNT) }, () => ({
    daysAgo: random.getInteger(0, maxDaysAgo),
    values: varyValues(random, templateId, random.pickElement(entries).values),
  })).sort((first, second) => second.daysAgo - first.daysAgo);
}

function generateItem(random: Random, index: number): CategorizedItem {
  const source = random.pickElement(SAMPLE_ITEMS);
  const createdDaysAgo = random.getInteger(0, MAX_ITEM_AGE_DAYS);
  const isInTrash = random.getFraction() < TRASH_PROBABILITY;
  return {
    templateId: source.templateId,
    title: `${source.title} ${index + 1}`,
    createdDaysAgo,
    deletedDaysAgo: isInTrash
      ? random.getInteger(0, Math.min(createdDaysAgo, MAX_TRASH_AGE_DAYS))
      : undefined,
    currency: source.currency,
    values: varyValues(random, source.templateId, source.values),
    photos: random.getFraction() < PHOTO_PROBABILITY ? source.photos : undefined,
    entries: generateEntries(random, source, createdDaysAgo),
    edits: source.edits?.map(edit => ({ ...edit, daysAgo: random.getInteger(0, createdDaysAgo) })),
  };
}

function* generateBatches(random: Random, itemCount: number): Generator<CategorizedItem[]> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += ITEM_BATCH_SIZE) {
    const length = Math.min(ITEM_BATCH_SIZE, itemCount - startIndex);
    yield Array.from({ length }, (_, offset) => generateItem(random, startIndex + offset));
  }
}

interface GeneratorOptions {
  /** Includes the items in Trash, about 1%. */
  itemCount: number;
  /** Determines everything except the ids. */
  seed: number;
  now: number;
  language?: Language;
}

/** Returns numbered variations of the sample items. It uses no DOM API, so Node can run it. */
export function generateDataset({
  itemCount,
  seed,
  now,
  language = 'en',
}: GeneratorOptions): Dataset {
  return buildDataset(generateBatches(createRandom(seed), itemCount), language, now);
}
