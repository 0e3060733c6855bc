import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { TextField } from '../../../components/lists/TextField';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { Inset } from '../../../components/primitives/Inset';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { FormScreen } from '../../../components/screens/FormScreen';
import { useEditor } from '../../../components/screens/useEditor';
import { CHART_TYPES, type CustomStatistic } from '../../../domain/customStatistic';
import type { ScreenProps } from '../../../navigation/types';
import { useSaveStatisticMutation } from '../api';
import { DefinitionGroup } from '../components/DefinitionGroup';
import { StatisticPreview } from '../components/StatisticPreview';
import { useDeleteStatistic } from '../hooks/useDeleteStatistic';
import { useStatisticForm } from '../hooks/useStatisticForm';
import type { StatisticDraft } from '../operations/saveStatistic';

export function StatisticBuilderScreen({ route }: ScreenProps<'StatisticBuilder'>) {
  const { period, statistic } = route.params;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [saveStatistic] = useSaveStatisticMutation();
  const deleteStatistic = useDeleteStatistic();
  const form = useStatisticForm(statistic, period);
  const editor = useEditor(form.isDirty);

  async function handleSave(draft: StatisticDraft) {
    await saveStatistic(draft).unwrap();
    showSnackbar(t('statistics.custom.saved', { name: draft.name }));
    editor.close();
  }

  async function handleDelete(savedStatistic: CustomStatistic) {
    await deleteStatistic(savedStatistic);
    editor.close();
  }

  return (
    <FormScreen submitCount={editor.submitCount}>
      <EditorHeader
        editor={editor}
        title={t(statistic ? 'statistics.custom.edit' : 'statistics.custom.new')}
        isSaveDisabled={!form.isDefinitionValid}
        onSave={() => form.submitDraft(handleSave)}
      />
      <Group>
        <TextField
          label={t('statistics.builder.name')}
          placeholder={t('statistics.builder.namePlaceholder')}
          isRequired
          returnKeyType="done"
          value={form.name.value}
          error={form.nameError}
          onChangeText={form.name.onChange}
          onBlur={form.name.onBlur}
        />
      </Group>
      <DefinitionGroup definition={form.definition.value} onChange={form.definition.onChange} />
      <Inset>
        <SegmentedControl
          label={t('statistics.builder.chart')}
          options={CHART_TYPES.map(value => ({
            value,
            label: t(`statistics.chartTypes.${value}`),
          }))}
          value={form.chart.value}
          onChange={form.chart.onChange}
        />
      </Inset>
      <StatisticPreview
        definition={form.definition.value}
        chart={form.chart.value}
        period={period}
      />
      {statistic && (
        <Group>
          <Row
            title={t('statistics.custom.delete')}
            isDestructive
            onPress={() => handleDelete(statistic)}
          />
        </Group>
      )}
    </FormScreen>
  );
}
