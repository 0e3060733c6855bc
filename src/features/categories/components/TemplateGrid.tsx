import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';

import { GroupHeader } from '../../../components/lists/Group';
import { IconTile } from '../../../components/primitives/IconTile';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { splitIntoBatches } from '../../../domain/collections';
import { radii, spacing } from '../../../theme/tokens';
import { TEMPLATE_IDS, type TemplateId, TEMPLATES } from '../templates/templates';

const COLUMN_COUNT = 3;
/** From this font scale, a name no longer fits a third of the screen's width. */
const SINGLE_COLUMN_FONT_SCALE = 1.5;
const ICON_TILE_SIZE = 36;

/** The templates under their header. Each tile opens the Category Editor. */
export function TemplateGrid() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : COLUMN_COUNT;

  return (
    <View>
      <GroupHeader>{t('templates.gridHeader')}</GroupHeader>
      {splitIntoBatches(TEMPLATE_IDS, columnCount).map(templateIds => (
        <GridRow key={templateIds[0]}>
          {templateIds.map(templateId => (
            <TemplateTile key={templateId} templateId={templateId} />
          ))}
        </GridRow>
      ))}
    </View>
  );
}

function TemplateTile({ templateId }: { templateId: TemplateId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, color } = TEMPLATES[templateId];
  const name = t(`templates.names.${templateId}`);

  return (
    <Tile
      label={name}
      feedback="highlight"
      onPress={() => navigation.navigate('CategoryEditor', { templateId })}
    >
      <IconTile icon={icon} color={color} size={ICON_TILE_SIZE} />
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
    </Tile>
  );
}

const GridRow = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
  margin: 0 ${spacing.lg}px ${spacing.sm}px;
`;

const Tile = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 6px;
  padding: 10px 0 ${spacing.sm}px;
  overflow: hidden;
  border-radius: ${radii.md}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
