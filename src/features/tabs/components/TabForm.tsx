import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Inset } from '../../../components/primitives/Inset';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { FormScreen } from '../../../components/screens/FormScreen';
import { matchModeSchema } from '../../../domain/condition';
import type { TabDraft } from '../../../domain/tabDraft';
import { useTabForm } from '../hooks/useTabForm';
import { ConditionGroups } from './ConditionGroups';
import { MatchPreview } from './MatchPreview';
import { SortGroup } from './SortGroup';
import { TabNameField } from './TabNameField';

export function TabForm({ initialDraft, isNew }: { initialDraft: TabDraft; isNew: boolean }) {
  const { t } = useTranslation();
  const { draft, updateDraft, editor, handleSave, handleDelete } = useTabForm(initialDraft, isNew);
  const isSubmitted = editor.submitCount > 0;

  return (
    <FormScreen submitCount={editor.submitCount}>
      <EditorHeader
        editor={editor}
        title={t(isNew ? 'tabs.newTab' : 'tabs.editTab')}
        onSave={handleSave}
      />
      <Group>
        <TabNameField
          name={draft.name}
          isSubmitted={isSubmitted}
          onChange={name => updateDraft({ name })}
        />
      </Group>
      <Inset>
        <SegmentedControl
          label={t('tabs.builder.matchMode')}
          options={matchModeSchema.options.map(value => ({
            value,
            label: t(`tabs.builder.matchModes.${value}`),
          }))}
          value={draft.matchMode}
          onChange={matchMode => updateDraft({ matchMode })}
        />
      </Inset>
      <ConditionGroups
        conditions={draft.conditions}
        isSubmitted={isSubmitted}
        onChange={conditions => updateDraft({ conditions })}
      />
      <SortGroup tab={draft} onChange={sort => updateDraft({ sort })} />
      {draft.conditions.length > 0 && <MatchPreview tab={draft} />}
      {!isNew && (
        <Group>
          <Row title={t('tabs.deleteTab')} isDestructive onPress={handleDelete} />
        </Group>
      )}
    </FormScreen>
  );
}
