import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../../components/fields/fieldTypeIcons';
import { Row } from '../../../../components/lists/Row';
import { OptionSheet } from '../../../../components/screens/OptionSheet';
import { FIELD_TYPES, type FieldType } from '../../../../domain/field';

interface FieldTypeRowProps {
  value: FieldType;
  /** Unlike SelectRow's, it is called once the sheet is hidden, so it can open a dialog. */
  onChange: (type: FieldType) => unknown;
}

export function FieldTypeRow({ value, onChange }: FieldTypeRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon={FIELD_TYPE_ICONS[value]}
        title={t('categories.field.type')}
        value={t(`fieldTypes.${value}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('categories.field.type')}
          options={FIELD_TYPES.map(type => ({
            value: type,
            label: t(`fieldTypes.${type}`),
            subtitle: t(`categories.typeDescriptions.${type}`),
            icon: FIELD_TYPE_ICONS[type],
          }))}
          value={value}
          isSearchable={false}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
