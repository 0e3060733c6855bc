import { createTestContext } from '../../../../test/createTestContext';
import { listCustomStatistics } from '../../../db/customStatisticRepository';
import { createId } from '../../../domain/id';
import { deleteStatistic, restoreStatistic } from './deleteStatistic';
import { saveStatistic } from './saveStatistic';

async function createStatistics() {
  const context = await createTestContext();
  for (const name of ['First', 'Second', 'Third']) {
    const ids = { id: createId(), categoryId: createId(), fieldId: createId() };
    await saveStatistic(context, {
      ...ids,
      name,
      aggregation: 'sum',
      grouping: 'day',
      chart: 'bar',
    });
  }
  return { context, statistics: await listCustomStatistics(context.database) };
}

describe('deleteStatistic', () => {
  it('deletes only the given statistic', async () => {
    const { context, statistics } = await createStatistics();

    await deleteStatistic(context, statistics[1]);

    expect(await listCustomStatistics(context.database)).toMatchObject([
      { name: 'First' },
      { name: 'Third' },
    ]);
  });

  it.each([0, 1, 2])('is undone by restoreStatistic at index %i', async index => {
    const { context, statistics } = await createStatistics();

    await restoreStatistic(context, await deleteStatistic(context, statistics[index]));

    expect(await listCustomStatistics(context.database)).toEqual(statistics);
  });
});
