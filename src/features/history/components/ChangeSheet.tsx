import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { LabeledRow } from '../../../components/lists/LabeledRow';
import { ListSummary } from '../../../components/lists/ListSummary';
import { ScrollScreen } from '../../../components/screens/Screen';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import { areValuesEqual, type FieldValue } from '../../../domain/fieldValue';
import { isRestorableValue } from '../../../domain/history/restorableValue';
import { useFormatters } from '../../../i18n/useFormatters';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { describeLoggedValue } from '../describeChange';
import { useRestoreValue } from '../hooks/useRestoreValue';
import type { FieldChange } from './ChangeRow';

interface ChangeSheetProps extends LoadedItem, FieldChange {
  onClose: () => void;
}

/** Shows both values of a change in full, and offers to restore each that the item lacks now. */
export function ChangeSheet({ item, category, field, change, onClose }: ChangeSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useSheet(onClose);
  const restoreValue = useRestoreValue(item, category);

  function renderValue(label: string, value: FieldValue | null) {
    const isOffered = item.deletedAt === null && !areValuesEqual(value, item.values[field.id]);
    const isRestorable = isRestorableValue(category, field, value);
    return (
      <Group footer={isOffered && !isRestorable ? t('history.changes.notRestorable') : undefined}>
        <LabeledRow label={label} value={describeLoggedValue(field, value, { t, formatters })} />
        {isOffered && isRestorable && (
          <ActionRow
            icon="restore"
            label={t('history.changes.restore')}
            onPress={() => sheet.close(() => restoreValue(field, value))}
          />
        )}
      </Group>
    );
  }

  return (
    <Sheet sheet={sheet} title={field.label} cancelLabel={t('common.close')}>
      <ScrollScreen>
        <ListSummary text={formatters.formatDateTime(change.changedAt)} />
        {renderValue(t('history.changes.before'), change.oldValue)}
        {renderValue(t('history.changes.after'), change.newValue)}
      </ScrollScreen>
    </Sheet>
  );
}
