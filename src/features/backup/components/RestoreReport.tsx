import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row, type RowProps } from '../../../components/lists/Row';
import { Banner } from '../../../components/primitives/Banner';
import { Button } from '../../../components/primitives/Button';
import { Inset } from '../../../components/primitives/Inset';
import { DoneHeader } from '../../../components/screens/DoneHeader';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { type Outcome, OUTCOMES } from '../../../domain/backup/restoreResult';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { tileColors } from '../../../theme/tokens';
import { formatRecordCounts } from '../formatRecordCounts';
import type { CompletedRestore } from '../hooks/useRestoreBackup';
import { TrashedItemsBanner } from './TrashedItemsBanner';

const OUTCOME_ICONS: Record<Outcome, Pick<RowProps, 'icon' | 'iconColor'>> = {
  added: { icon: 'plus', iconColor: tileColors.green },
  updated: { icon: 'update', iconColor: tileColors.blue },
  kept: { icon: 'equal', iconColor: tileColors.gray },
};

export function RestoreReport({ result }: { result: CompletedRestore }) {
  const { t } = useTranslation();
  const openTabRoot = useOpenTabRoot();
  const { counts, renamedCategories, skippedPhotoCount, trashedItemIds } = result;
  const hasChanges = Object.keys({ ...counts.added, ...counts.updated }).length > 0;

  return (
    <ScrollScreen>
      <DoneHeader title={t('backup.restore.title')} />
      <EmptyState
        icon="check-bold"
        iconColor={tileColors.green}
        title={t(hasChanges ? 'backup.result.title' : 'backup.result.unchangedTitle')}
        message={t(hasChanges ? 'backup.result.message' : 'backup.result.unchangedMessage')}
      />
      {trashedItemIds.length > 0 && <TrashedItemsBanner itemIds={trashedItemIds} />}
      {skippedPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('backup.result.skippedPhotos', { count: skippedPhotoCount })}
        />
      )}
      <Group
        footer={renamedCategories
          .map(names => t('backup.result.renamedCategory', names))
          .join('\n')}
      >
        {OUTCOMES.map(outcome => {
          const contents = formatRecordCounts(t, counts[outcome]);
          return contents ? (
            <Row
              key={outcome}
              {...OUTCOME_ICONS[outcome]}
              title={t(`backup.result.${outcome}`)}
              subtitle={contents}
            />
          ) : null;
        })}
      </Group>
      <Inset>
        <Button label={t('backup.result.viewItems')} onPress={() => openTabRoot('Home')} />
      </Inset>
    </ScrollScreen>
  );
}
