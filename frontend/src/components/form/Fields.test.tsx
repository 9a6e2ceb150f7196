import { Instant, Nullable, Text } from '@contact-center/contract/fields';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FormSheet, TextField, TimeField } from './Fields';
import { editedFields, useForm } from './useForm';

class Reminder {}
Text({ max: 20 })(Reminder.prototype, 'title');
Nullable()(Reminder.prototype, 'at');
Instant()(Reminder.prototype, 'at');

function Editor({ onSave, onClose }: any) {
  const form = useForm<any>(Reminder, { title: 'Call back', at: null }, (values, opened) =>
    onSave(editedFields(values, opened)),
  );
  return (
    <FormSheet form={form} title="Reminder" onClose={onClose}>
      <TextField form={form} name="title" label="Title" />
      <TimeField form={form} name="at" label="When" />
    </FormSheet>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a picked time is saved, and untouched fields are left out', async () => {
  const onSave = jest.fn();
  const time = new Date('2027-03-01T09:30:00Z');
  render(<Editor onSave={onSave} />);
  press('When');
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, time));
  press('Save');

  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ at: time.toISOString() }));
});

test('typed text is dropped only after a question', async () => {
  const onClose = jest.fn();
  render(<Editor onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Call tomorrow');
  press('Close');
  await screen.findByText('Discard what you typed?');
  expect(onClose).not.toHaveBeenCalled();

  press('Discard');
  expect(onClose).toHaveBeenCalled();
});
