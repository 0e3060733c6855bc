import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Banner } from '../../../components/primitives/Banner';
import { Button } from '../../../components/primitives/Button';
import { toIconName } from '../../../components/primitives/Icon';
import { Inset } from '../../../components/primitives/Inset';
import { DoneHeader } from '../../../components/screens/DoneHeader';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { tileColors } from '../../../theme/tokens';
import type { ImportResult } from '../operations/importCsv';

const MAX_LISTED_ROW_COUNT = 30;

function formatRowNumbers(rowNumbers: readonly number[]): string {
  const text = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return rowNumbers.length > MAX_LISTED_ROW_COUNT ? `${text}, …` : text;
}

export function ImportReport({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, itemCount, skippedRowNumbers } = result;

  function handleViewItems() {
    navigation.dispatch(StackActions.popTo('CategoryItems', { categoryId: category.id }));
  }

  return (
    <ScrollScreen>
      <DoneHeader title={t('csv.import.title')} />
      <EmptyState
        icon="check-bold"
        iconColor={tileColors.green}
        title={t('csv.result.title')}
        message={t('csv.result.message')}
      />
      <Group>
        <Row
          icon={toIconName(category.icon)}
          iconColor={category.color}
          title={category.name}
          subtitle={t('csv.result.added', { count: itemCount })}
        />
      </Group>
      {skippedRowNumbers.length > 0 && (
        <Banner
          tone="warning"
          title={t('csv.result.skipped', { count: skippedRowNumbers.length })}
          message={t('csv.result.skippedRows', {
            count: skippedRowNumbers.length,
            rowNumbers: formatRowNumbers(skippedRowNumbers),
          })}
        />
      )}
      <Inset>
        <Button label={t('csv.result.viewItems')} onPress={handleViewItems} />
      </Inset>
    </ScrollScreen>
  );
}
