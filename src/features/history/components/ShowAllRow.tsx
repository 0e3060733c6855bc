import { Row } from '../../../components/lists/Row';
import { useFormatters } from '../../../i18n/useFormatters';
import { RECENT_ROW_COUNT } from '../operations/getHistorySummary';

interface ShowAllRowProps {
  title: string;
  totalCount: number;
  onPress: () => void;
}

/** Renders nothing if the recent rows are the whole list. */
export function ShowAllRow({ title, totalCount, onPress }: ShowAllRowProps) {
  const { formatCount } = useFormatters();
  if (totalCount <= RECENT_ROW_COUNT) return null;
  return <Row title={title} value={formatCount(totalCount)} hasChevron onPress={onPress} />;
}
