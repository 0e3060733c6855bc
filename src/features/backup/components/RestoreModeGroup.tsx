import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { RadioRow } from '../../../components/lists/RadioRow';
import type { RestoreMode } from '../../../domain/backup/restoreResult';
import { tileColors } from '../../../theme/tokens';

interface RestoreModeGroupProps {
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

export function RestoreModeGroup({ mode, onChange }: RestoreModeGroupProps) {
  const { t } = useTranslation();
  return (
    <Group header={t('backup.restore.mode')}>
      <RadioRow
        icon="call-merge"
        iconColor={tileColors.green}
        title={t('backup.restore.merge')}
        subtitle={t('backup.restore.mergeHint')}
        isSelected={mode === 'merge'}
        onPress={() => onChange('merge')}
      />
      <RadioRow
        icon="swap-horizontal"
        iconColor={tileColors.red}
        title={t('backup.restore.replace')}
        subtitle={t('backup.restore.replaceHint')}
        isSelected={mode === 'replace'}
        onPress={() => onChange('replace')}
      />
    </Group>
  );
}
