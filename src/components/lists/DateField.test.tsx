import { renderComponent } from '../../../test/renderComponent';
import { setTimeZone } from '../../../test/timeZone';
import { pickDate } from '../../../test/userActions';
import { DateField } from './DateField';

describe('DateField', () => {
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'reports the picked calendar day in %s',
    async timeZone => {
      setTimeZone(timeZone);
      const handleChange = jest.fn();
      await renderComponent(<DateField label="Expiry" value={null} onChange={handleChange} />);

      await pickDate('Expiry', '2027-03-01');

      expect(handleChange).toHaveBeenCalledWith('2027-03-01');
    },
  );
});
