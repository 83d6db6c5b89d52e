import { DurationSchema, TitleSchema } from '@hourkin/domain/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { Button } from '@/components/ui/Button';
import { ToastViewport } from '@/components/ui/ToastViewport';
import { ToastProvider } from '@/contexts/ToastContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ApiError, createOfflineError } from '@/lib/api/errors';
import { useDraftStore } from '@/lib/stores/drafts';
import { Form } from '../Form';
import { HoursField } from '../HoursField';
import { SubmitButton } from '../SubmitButton';
import { TextField } from '../TextField';

const REQUIRED_MESSAGE = 'Please fill this in.';
const OFFLINE_MESSAGE = createOfflineError().message;
const schema = v.object({ title: TitleSchema, minutes: DurationSchema });

const TestForm = ({ onSubmit = () => {}, minutes = 60, ...options }) => {
  const form = useSchemaForm({
    schema,
    defaultValues: { title: '', minutes },
    onSubmit,
    ...options,
  });
  return (
    <Form form={form}>
      <TextField {...form.getFieldProps('title')} label="Title" />
      <HoursField {...form.getFieldProps('minutes')} label="Hours" />
      <Button label="Next" onPress={() => form.validateFields(['title'])} />
      <SubmitButton form={form} label="Save" />
    </Form>
  );
};

const Toasts = ({ children }) => (
  <ToastProvider>
    {children}
    <ToastViewport />
  </ToastProvider>
);
const renderWithToasts = (element) => render(element, { wrapper: Toasts });

const getTitleInput = () => screen.getByLabelText('Title');
const typeTitle = (text) => fireEvent.changeText(getTitleInput(), text);
const flushTimers = () => act(() => jest.runAllTimersAsync());
const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushTimers();
};
const submitValidForm = async (props) => {
  renderWithToasts(<TestForm {...props} />);
  typeTitle('  Garden ');
  await pressButton('Save');
};
const rejectWithFields = (fields) =>
  jest.fn().mockRejectedValue(new ApiError(400, 'invalid', 'Invalid input', fields));

beforeEach(() => {
  useDraftStore.setState({}, true);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('validation', () => {
  test('shows no error before the first submission', () => {
    renderWithToasts(<TestForm />);
    typeTitle(' ');
    expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
  });

  test('shows an error until the field is corrected', async () => {
    renderWithToasts(<TestForm />);
    await pressButton('Save');
    expect(screen.getByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
    typeTitle('Garden');
    expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
  });

  test('rejects unparsable hours', async () => {
    const onSubmit = jest.fn();
    renderWithToasts(<TestForm onSubmit={onSubmit} />);
    typeTitle('Garden');
    fireEvent.changeText(screen.getByLabelText('Hours'), 'two');
    await pressButton('Save');
    expect(screen.getByText('Enter hours like 1.5 or 1:30.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('validateFields shows errors without a submission', async () => {
    renderWithToasts(<TestForm />);
    await pressButton('Next');
    expect(screen.getByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('submission', () => {
  test("passes the schema's output to onSubmit", async () => {
    const onSubmit = jest.fn();
    await submitValidForm({ onSubmit });
    expect(onSubmit).toHaveBeenCalledWith({ title: 'Garden', minutes: 60 });
  });

  test('submits once for a repeated return key in the last field', async () => {
    const onSubmit = jest.fn();
    renderWithToasts(<TestForm onSubmit={onSubmit} />);
    typeTitle('Garden');
    fireEvent(screen.getByLabelText('Hours'), 'submitEditing');
    fireEvent(screen.getByLabelText('Hours'), 'submitEditing');
    await flushTimers();
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('shows a general error until a retry succeeds', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(createOfflineError());
    await submitValidForm({ onSubmit });
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    await pressButton('Save');
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    expect(onSubmit).toHaveBeenCalledTimes(2);
  });

  test("shows the server's field error until the field changes", async () => {
    await submitValidForm({ onSubmit: rejectWithFields({ title: 'Duplicate title' }) });
    expect(screen.getByText('Duplicate title')).toBeOnTheScreen();
    typeTitle('Gate');
    expect(screen.queryByText('Duplicate title')).toBeNull();
  });

  test('shows the error of a field that is not rendered', async () => {
    await submitValidForm({ onSubmit: rejectWithFields({ member_id: 'Unknown member' }) });
    expect(screen.getByText('Unknown member')).toBeOnTheScreen();
  });

  test('restores the defaults with shouldResetOnSuccess', async () => {
    await submitValidForm({ shouldResetOnSuccess: true });
    expect(getTitleInput()).toHaveDisplayValue('');
    expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
  });
});

describe('initial values', () => {
  test('follows new defaults while untouched', () => {
    renderWithToasts(<TestForm />);
    screen.rerender(<TestForm minutes={120} />);
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2.00');
  });

  test('keeps typed text when the defaults change', () => {
    renderWithToasts(<TestForm />);
    typeTitle('Garden');
    screen.rerender(<TestForm minutes={120} />);
    expect(getTitleInput()).toHaveDisplayValue('Garden');
  });

  test('restores the draft after a remount', () => {
    renderWithToasts(<TestForm draftName="request" />);
    typeTitle('Garden');
    screen.unmount();
    renderWithToasts(<TestForm draftName="request" />);
    expect(getTitleInput()).toHaveDisplayValue('Garden');
  });

  test('reports a draft that the device cannot store', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Quota exceeded'));
    renderWithToasts(<TestForm draftName="request" />);
    typeTitle('Garden');
    expect(await screen.findByText(/could not keep a copy/)).toBeOnTheScreen();
  });

  test('deletes the draft after a successful submission', async () => {
    await submitValidForm({ draftName: 'request' });
    screen.unmount();
    renderWithToasts(<TestForm draftName="request" />);
    expect(getTitleInput()).toHaveDisplayValue('');
  });
});
