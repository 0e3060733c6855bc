import type { Category } from '../src/domain/category';
import type { Field } from '../src/domain/field';
import type { FieldOverrides } from '../src/domain/move/fieldOverrides';
import type { FieldContent } from '../src/domain/move/moveInventory';
import { planMove } from '../src/domain/move/planMove';
import { buildCategory } from './builders';

interface PlanOptions {
  content?: Partial<FieldContent>;
  overrides?: FieldOverrides;
  fieldIdsWithEntryValues?: string[];
}

const ONE_VALUE = {
  ownValueCount: 1,
  entryValueCount: 0,
  changeCount: 0,
  maxPhotoCount: 0,
  choices: [],
};

/** Plans the move of one item from each source, which holds `content` in every field. */
export function buildPlan(
  sources: Category[],
  target: Category,
  { content = {}, overrides = {}, fieldIdsWithEntryValues = [] }: PlanOptions = {},
) {
  const categoryContent = {
    itemCount: 1,
    trashedItemCount: 0,
    entryCount: content.entryValueCount ?? 0,
  };
  const inventory = {
    categoryContents: Object.fromEntries(sources.map(({ id }) => [id, categoryContent])),
    fieldContents: Object.fromEntries(
      sources.flatMap(({ fields }) => fields.map(({ id }) => [id, { ...ONE_VALUE, ...content }])),
    ),
    fieldIdsWithEntryValues,
  };
  return planMove(inventory, [...sources, target], { targetCategoryId: target.id, overrides });
}

export function planFields(sourceFields: Field[], targetFields: Field[], options?: PlanOptions) {
  return buildPlan(
    [buildCategory('Source', sourceFields)],
    buildCategory('Target', targetFields),
    options,
  );
}
