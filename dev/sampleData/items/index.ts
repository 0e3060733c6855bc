import {
  TEMPLATE_IDS,
  type TemplateId,
} from '../../../src/features/categories/templates/templates';
import type { SampleItem } from '../sampleItem';
import { belongings } from './belongings';
import { books } from './books';
import { clothing } from './clothing';
import { collections } from './collections';
import { electronics } from './electronics';
import { food } from './food';
import { measurements } from './measurements';
import { medicine } from './medicine';
import { purchases } from './purchases';

export interface CategorizedItem extends SampleItem {
  templateId: TemplateId;
}

const ITEMS_BY_TEMPLATE: Record<TemplateId, SampleItem[]> = {
  belongings,
  books,
  clothing,
  collections,
  electronics,
  food,
  measurements,
  medicine,
  purchases,
};

export const SAMPLE_ITEMS: CategorizedItem[] = TEMPLATE_IDS.flatMap(templateId =>
  ITEMS_BY_TEMPLATE[templateId].map(item => ({ ...item, templateId })),
);
