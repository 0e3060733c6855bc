import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useTask } from '../../../components/overlays/useTask';
import { useEditor } from '../../../components/screens/useEditor';
import { type FieldOverride, setFieldOverride } from '../../../domain/move/fieldOverrides';
import { countMovedItems, listDroppedFields } from '../../../domain/move/moveEffects';
import type { MoveInventory } from '../../../domain/move/moveInventory';
import { type MoveRequest, planMove } from '../../../domain/move/planMove';
import { useCategories } from '../../../store/useCategories';
import { useMoveItemsMutation } from '../api';
import { describeLosses } from '../describeMove';

/** Holds the chosen target and destinations. Nothing is written before `handleMove`. */
export function useMoveForm(itemIds: string[], inventory: MoveInventory, initialTargetId: string) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const runTask = useTask();
  const showSnackbar = useSnackbar();
  const [moveItems] = useMoveItemsMutation();
  // The move changes the target, and the plan must not follow it while the screen closes.
  const [categories] = useState(useCategories());
  const [request, setRequest] = useState<MoveRequest>({
    targetCategoryId: initialTargetId,
    overrides: {},
  });
  const plan = useMemo(
    () => planMove(inventory, categories, request),
    [inventory, categories, request],
  );
  const editor = useEditor(Object.keys(request.overrides).length > 0);
  const { name } = plan.targetCategory;

  function setTarget(targetCategoryId: string) {
    if (targetCategoryId !== request.targetCategoryId)
      setRequest({ targetCategoryId, overrides: {} });
  }

  function addOverrides(newOverrides: FieldOverride[]) {
    setRequest({ ...request, overrides: newOverrides.reduce(setFieldOverride, request.overrides) });
  }

  async function confirmLosses(): Promise<boolean> {
    const message = describeLosses(t, plan);
    if (message === null) return true;
    return dialog.confirm({
      title: t('move.confirm.title', { count: countMovedItems(plan), name }),
      message,
      confirmLabel: t('move.move'),
      isDestructive: listDroppedFields(plan).length > 0,
    });
  }

  async function handleMove() {
    if (!(await confirmLosses())) return;
    const count = await runTask({ label: t('move.moving'), isCancellable: true }, task =>
      moveItems({ ...request, itemIds, task }).unwrap(),
    );
    editor.close();
    showSnackbar(t('move.moved', { count, name }));
  }

  return { plan, editor, setTarget, addOverrides, handleMove };
}
