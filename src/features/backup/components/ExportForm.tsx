import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/primitives/Button';
import { Inset } from '../../../components/primitives/Inset';
import { FormScreen } from '../../../components/screens/FormScreen';
import { Header } from '../../../components/screens/Header';
import { useSubmit } from '../../../components/screens/useSubmit';
import { type BackupScope, getScopeFilter } from '../../../domain/backup/backupScope';
import { useToday } from '../../../store/useToday';
import { useCountItemsQuery } from '../../itemList/api';
import type { ExportRequest } from '../operations/exportBackup';
import { PasswordGroup, type PasswordValues } from './PasswordGroup';
import { ScopeGroup } from './ScopeGroup';

export function ExportForm({ onExport }: { onExport: (request: ExportRequest) => Promise<void> }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BackupScope>({ kind: 'all' });
  const { data: itemCount } = useCountItemsQuery(getScopeFilter(scope, useToday()));
  const { submitForm, submitCount } = useSubmit();
  const form = useForm<PasswordValues>({
    defaultValues: { hasPassword: false, password: '', repeatedPassword: '' },
    mode: 'onTouched',
    shouldFocusError: false,
  });

  function handleSubmit() {
    return submitForm(form.handleSubmit(({ password }) => onExport({ scope, password })));
  }

  return (
    <FormScreen submitCount={submitCount}>
      <Header title={t('backup.export.title')} />
      <ScopeGroup scope={scope} onChange={setScope} />
      <PasswordGroup form={form} onSubmit={handleSubmit} />
      <Inset>
        <Button
          label={
            itemCount === undefined
              ? t('backup.export.submit')
              : t('backup.export.submitCount', { count: itemCount })
          }
          onPress={handleSubmit}
        />
      </Inset>
    </FormScreen>
  );
}
