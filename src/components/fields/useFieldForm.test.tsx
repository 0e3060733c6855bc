import { useState } from 'react';
import { Button } from 'react-native';

import { buildField } from '../../../test/builders';
import { renderComponent } from '../../../test/renderComponent';
import { pressButton } from '../../../test/userActions';
import { FormField } from './FormField';
import { useFieldForm } from './useFieldForm';

const field = buildField('Photos', 'photo');

function buildPhotoValues(photoIds) {
  const photos = photoIds.map(id => ({ id, width: 4, height: 3, createdAt: 0 }));
  return photos.length > 0 ? { [field.id]: { type: 'photo', photos } } : {};
}

/** The user has added the photo "draft" to the stored photo "old". */
function PhotoForm({ changedIds, onSave }) {
  const [values, setValues] = useState(buildPhotoValues(['old']));
  const initialDrafts = buildPhotoValues(['old', 'draft']);
  const form = useFieldForm({ fields: [field], values, initialDrafts });
  return (
    <>
      <FormField form={form} field={field} />
      <Button title="Change" onPress={() => setValues(buildPhotoValues(changedIds))} />
      <Button title="Save" onPress={() => form.submitForm(onSave)} />
    </>
  );
}

it.each([
  ['keeps a photo that another editor added', ['old', 'new'], ['old', 'draft', 'new']],
  ['omits a photo that another editor removed', [], ['draft']],
])('%s', async (_name, changedIds, expectedIds) => {
  const handleSave = jest.fn();
  await renderComponent(<PhotoForm changedIds={changedIds} onSave={handleSave} />);
  await pressButton(/^Change$/i);

  await pressButton(/^Save$/i);

  expect(handleSave).toHaveBeenCalledWith(buildPhotoValues(expectedIds));
});
