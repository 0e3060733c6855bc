import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReorderableList } from '../../../../components/lists/ReorderableList';
import { Row } from '../../../../components/lists/Row';
import { useDialog } from '../../../../components/overlays/useDialog';
import { IconButton } from '../../../../components/primitives/IconButton';
import { validateChoice } from '../../../../domain/choices';
import { type FieldEdit, getChoices, renameChoice, setChoices } from '../../../../domain/fieldEdit';
import { cleanText } from '../../../../domain/text';
import { useIssueMessage } from '../../../../i18n/useIssueMessage';
import { NewChoiceRow } from './NewChoiceRow';

interface ChoiceListProps {
  edit: FieldEdit;
  submitCount: number;
  header: ReactNode;
  footer: ReactNode;
  onChange: (edit: FieldEdit) => void;
}

/** A dropdown's choices. It is the sheet's scroll container, so it also draws the other groups. */
export function ChoiceList({ edit, submitCount, header, footer, onChange }: ChoiceListProps) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const getIssueMessage = useIssueMessage();
  const choices = getChoices(edit.field);

  function listOtherChoices(choice: string) {
    return choices.filter(otherChoice => otherChoice !== choice);
  }

  async function handleRename(choice: string) {
    const text = await dialog.prompt({
      title: t('categories.choices.renameTitle'),
      label: t('categories.choices.name'),
      confirmLabel: t('common.rename'),
      initialValue: choice,
      validate: typedText => {
        const issue = validateChoice(typedText, listOtherChoices(choice));
        return issue && getIssueMessage(issue);
      },
    });
    if (text !== null) onChange(renameChoice(edit, { from: choice, to: cleanText(text) }));
  }

  function renderChoice(choice: string, handle: ReactNode) {
    return (
      <Row
        title={choice}
        accessibilityLabel={t('categories.choices.renameNamed', { choice })}
        control={
          <>
            <IconButton
              icon="minus-circle-outline"
              tone="secondary"
              size={22}
              label={t('common.removeNamed', { name: choice })}
              onPress={() => onChange(setChoices(edit, listOtherChoices(choice)))}
            />
            {handle}
          </>
        }
        onPress={() => handleRename(choice)}
      />
    );
  }

  return (
    <ReorderableList
      submitCount={submitCount}
      header={header}
      groupHeader={t('categories.choices.header')}
      items={choices}
      getKey={choice => choice}
      getLabel={choice => choice}
      renderRow={renderChoice}
      onReorder={orderedChoices => onChange(setChoices(edit, orderedChoices))}
      lastRow={<NewChoiceRow edit={edit} isSubmitted={submitCount > 0} onChange={onChange} />}
      groupFooter={choices.length > 0 ? t('categories.choices.hint') : undefined}
      footer={footer}
    />
  );
}
