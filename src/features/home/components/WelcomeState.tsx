import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { IconTile } from '../../../components/primitives/IconTile';
import { TextButton } from '../../../components/primitives/TextButton';
import { EmptyState } from '../../../components/states/EmptyState';
import { spacing, tileColors } from '../../../theme/tokens';
import { TemplateGrid } from '../../categories/components/TemplateGrid';

const CENTER_TILE_SIZE = 80;
const SIDE_TILE_SIZE = 56;

/** Home before the first category exists. */
export function WelcomeState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        illustration={<TileIllustration />}
        title={t('home.noItems.title')}
        message={t('home.welcome.message')}
        action={{
          label: t('home.welcome.createCategory'),
          onPress: () => navigation.navigate('CategoryEditor'),
        }}
      />
      <TemplateGrid />
      <Links>
        <TextButton
          variant="caption"
          icon="backup-restore"
          label={t('home.welcome.restoreBackup')}
          onPress={() => navigation.navigate('BackupRestore')}
        />
        <TextButton
          variant="caption"
          icon="table"
          label={t('home.welcome.importCsv')}
          onPress={() => navigation.navigate('CsvImport')}
        />
      </Links>
    </>
  );
}

function TileIllustration() {
  return (
    <Tiles>
      <SideTile
        icon="book-open-page-variant"
        color={tileColors.orange}
        size={SIDE_TILE_SIZE}
        $angle={-8}
      />
      <IconTile icon="archive" color={tileColors.indigo} size={CENTER_TILE_SIZE} />
      <SideTile icon="food-apple" color={tileColors.green} size={SIDE_TILE_SIZE} $angle={8} />
    </Tiles>
  );
}

const Tiles = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: 10px;
`;

const SideTile = styled(IconTile)<{ $angle: number }>`
  transform: rotate(${({ $angle }) => $angle}deg);
`;

const Links = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${spacing.xxl}px;
  margin: 0 ${spacing.lg}px;
`;
