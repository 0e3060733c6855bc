import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/screens/Header';
import { Screen } from '../../../components/screens/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { useGetMoveInventoryQuery } from '../api';
import { MoveForm } from '../components/MoveForm';
import { TargetChooser } from '../components/TargetChooser';

export function MoveItemsScreen({ route }: ScreenProps<'MoveItems'>) {
  const { t } = useTranslation();
  const { itemIds } = route.params;
  const inventoryQuery = useGetMoveInventoryQuery(itemIds);
  const [targetId, setTargetId] = useState<string | null>(null);

  return (
    <Screen>
      {targetId === null && <Header title={t('move.title')} />}
      <QueryContent query={inventoryQuery}>
        {inventory =>
          targetId === null ? (
            <TargetChooser
              itemCount={itemIds.length}
              inventory={inventory}
              onSelect={setTargetId}
            />
          ) : (
            <MoveForm itemIds={itemIds} inventory={inventory} initialTargetId={targetId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
