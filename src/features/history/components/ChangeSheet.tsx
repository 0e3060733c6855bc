import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { LabeledRow } from '../../../components/lists/LabeledRow';
import { ListSummary } from '../../../components/lists/ListSummary';
import { ScrollScreen } from '../../../components/screens/Screen';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import { hasErrorCode } from '../../../domain/errors';
import { areValuesEqual, type FieldValue } from '../../../domain/fieldValue';
import { toLoggedValues } from '../../../domain/history/entryProperties';
import { isRestorableValue } from '../../../domain/history/restorableValue';
import { useFormatters } from '../../../i18n/useFormatters';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { useGetEntryQuery } from '../api';
import { describeLoggedValue } from '../describeChange';
import { useRestoreValue } from '../hooks/useRestoreValue';
import type { FieldChange } from './ChangeRow';

interface ChangeSheetProps extends LoadedItem, FieldChange {
  onClose: () => void;
}

/** Shows both values of a change in full, and offers to restore each that is not stored now. */
export function ChangeSheet({ item, category, field, change, onClose }: ChangeSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useSheet(onClose);
  const { data, error } = useGetEntryQuery(change.entry?.id ?? skipToken);
  // A failed refetch keeps the data of an entry that has been deleted since.
  const entry = error ? undefined : data;
  const storedValues = change.entry ? entry && toLoggedValues(entry) : item.values;
  const restoreValue = useRestoreValue(item, category, entry);

  function renderValue(label: string, value: FieldValue | null) {
    const isOffered =
      item.deletedAt === null &&
      storedValues !== undefined &&
      !areValuesEqual(value, storedValues[field.id]);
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
        {change.entry && (
          <Group
            footer={
              hasErrorCode(error, 'entryNotFound') ? t('history.changes.entryDeleted') : undefined
            }
          >
            <LabeledRow
              label={t('history.changes.entryDate')}
              value={formatters.formatDay((entry ?? change.entry).day)}
            />
          </Group>
        )}
        {renderValue(t('history.changes.before'), change.oldValue)}
        {renderValue(t('history.changes.after'), change.newValue)}
      </ScrollScreen>
    </Sheet>
  );
}
