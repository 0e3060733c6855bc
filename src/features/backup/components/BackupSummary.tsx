import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Text } from '../../../components/primitives/Text';
import type { BackupCounts } from '../../../domain/backup/format/manifest';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing, tileColors } from '../../../theme/tokens';

const COUNT_NAMES = ['categories', 'items', 'photos'] as const;

interface BackupSummaryProps {
  fileName: string;
  /** The file's size or date. */
  detail: string;
  isEncrypted: boolean;
  counts: BackupCounts;
}

export function BackupSummary({ fileName, detail, isEncrypted, counts }: BackupSummaryProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();

  return (
    <Group>
      <Row
        icon={isEncrypted ? 'file-lock' : 'file-document'}
        iconColor={tileColors.indigo}
        title={fileName}
        subtitle={isEncrypted ? `${detail}\n${t('backup.passwordProtected')}` : detail}
      />
      <Figures>
        {COUNT_NAMES.map(name => (
          <Figure
            key={name}
            label={t(`backup.contents.${name}`)}
            value={formatCount(counts[name])}
          />
        ))}
      </Figures>
    </Group>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <FigureContainer accessible aria-label={`${label}, ${value}`}>
      <Text variant="figure">{value}</Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </FigureContainer>
  );
}

const Figures = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: ${spacing.sm}px;
`;

const FigureContainer = styled.View`
  flex-grow: 1;
  min-width: 33%;
  align-items: center;
  padding: ${spacing.xs}px;
`;
