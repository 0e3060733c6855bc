import { useTranslation } from 'react-i18next';

import { FileActions } from '../../../components/files/FileActions';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { DoneHeader } from '../../../components/screens/DoneHeader';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import { tileColors } from '../../../theme/tokens';
import type { ExportedCsv } from '../operations/exportCsv';

export function ExportResult({ result }: { result: ExportedCsv }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { file, fileName, itemCount, byteCount } = result;

  return (
    <ScrollScreen>
      <DoneHeader title={t('csv.export.title')} />
      <EmptyState
        icon="check-bold"
        iconColor={tileColors.green}
        title={t('csv.export.readyTitle')}
        message={t('csv.export.readyMessage')}
      />
      <Group>
        <Row
          icon="file-delimited"
          iconColor={tileColors.teal}
          title={fileName}
          subtitle={`${t('common.itemCount', { count: itemCount })} · ${formatByteCount(byteCount)}`}
        />
      </Group>
      <FileActions file={file} savedMessage={t('csv.export.saved')} />
    </ScrollScreen>
  );
}
