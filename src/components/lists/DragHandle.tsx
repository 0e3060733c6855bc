import { useTranslation } from 'react-i18next';

import { Icon } from '../primitives/Icon';
import { IconTouchable } from '../primitives/IconButton';

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onDragStart: () => void;
  onMove: (targetIndex: number) => void;
}

export function DragHandle({ itemLabel, index, itemCount, onDragStart, onMove }: DragHandleProps) {
  const { t } = useTranslation();
  const moves = [
    { name: 'moveUp', label: t('common.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('common.moveDown'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < itemCount);

  return (
    <IconTouchable
      label={t('common.reorderNamed', { name: itemLabel })}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) onMove(move.targetIndex);
      }}
      onPressIn={onDragStart}
    >
      <Icon name="drag-horizontal-variant" tone="muted" />
    </IconTouchable>
  );
}
