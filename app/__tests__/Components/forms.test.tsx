import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import * as field from '@sanh/common/api/fields';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {z} from 'zod';
import {AreaField} from '../../Components/forms/AreaField';
import {MoneyField} from '../../Components/forms/MoneyField';
import {PickField} from '../../Components/forms/PickField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {renderUi} from './renderUi';

jest.useFakeTimers();

const schema = z.object({
  unitCode: field.unitCode,
  areaM2: field.area,
  deposit: field.vnd.optional(),
  phone: field.phone.nullable(),
  trade: z.string().optional(),
});
const trades = ['Đồng hồ', ...'ABCDEFGH'].map(label => ({value: label, label}));
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
let form;

function UnitForm({send}) {
  form = useCheckedForm(schema, {unitCode: 'L1-05', areaM2: 85.5});
  useDiscardGuard(form);
  return (
    <>
      <TextField form={form} name="unitCode" label="Unit" />
      <AreaField form={form} name="areaM2" label="Area" />
      <MoneyField form={form} name="deposit" label="Deposit" optional />
      <TextField form={form} name="phone" label="Phone" optional />
      <PickField
        form={form}
        name="trade"
        label="Trade"
        options={trades}
        optional
      />
      <SubmitButton form={form} label="Save" onSubmit={send} />
    </>
  );
}

async function open(send = jest.fn()) {
  renderUi(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <UnitForm send={send} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Form'));
  return send;
}

const input = label => screen.getByLabelText(label);
const type = (label, text) =>
  act(async () => fireEvent.changeText(input(label), text));
const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, {name})));
const goBack = () => act(async () => navigation.goBack());

test('submits parsed values, and blanks as the schema takes them', async () => {
  const send = await open();
  await type('Unit', ' l2-01 ');
  await type('Area', '1.250,5');
  await type('Deposit', '5');
  await type('Deposit', '');
  await press('Save');
  expect(send.mock.calls).toEqual([
    [{unitCode: 'L2-01', areaM2: 1250.5, phone: null}],
  ]);
  expect(input('Unit').props.value).toBe(' l2-01 ');
});

test('shows the problem that the parser found, until the text is edited', async () => {
  const send = await open();
  await type('Area', '1.250');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or a decimal/);
  expect(input('Area')).toHaveDisplayValue('1.250');
  expect(send).not.toHaveBeenCalled();
  await type('Area', '1250');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('does not take unreadable text in an optional field for a blank', async () => {
  const send = await open();
  await type('Deposit', '1.25');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/whole amount/);
  expect(send).not.toHaveBeenCalled();
});

test('a parsed field follows setValue and reset', async () => {
  await open();
  await type('Area', 'abc');
  await type('Deposit', 'abc');
  await act(async () => form.setValue('areaM2', 1250));
  expect(input('Area')).toHaveDisplayValue('1250');
  await act(async () => form.reset());
  expect(input('Area')).toHaveDisplayValue('85.5');
  expect(input('Deposit')).toHaveDisplayValue('');
});

test.each([
  [
    {code: 'invalid_input', fields: {unitCode: {code: 'taken'}}},
    'This is already in use',
  ],
  [
    {code: 'invalid_input', fields: {'trade.0': {code: 'unknown_record'}}},
    'This is not available. Choose another',
  ],
  [
    {code: 'invalid_input', fields: {centerId: {code: 'required'}}},
    /Some details are not valid/,
  ],
  [{code: 'wrong_code', attemptsLeft: 2}, /2 attempts left/],
])(
  'shows the refusal %j, keeps the text and can send again',
  async (failure, text) => {
    const send = await open(jest.fn().mockRejectedValueOnce(failure));
    await type('Unit', 'b1-02');
    await press('Save');
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(input('Unit')).toHaveDisplayValue('b1-02');
    await press('Save');
    expect(screen.queryByText(text)).toBeNull();
    expect(send).toHaveBeenCalledTimes(2);
  },
);

test('ignores a second submit while the first is under way', async () => {
  const send = await open();
  await act(() => Promise.all([form.submit(send)(), form.submit(send)()]));
  expect(send).toHaveBeenCalledTimes(1);
});

test('a long pick list is searched without diacritics', async () => {
  await open();
  await press('Trade');
  await type('Search', 'dong ho');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await press(/Đồng hồ/, 'radio');
  expect(form.getValues('trade')).toBe('Đồng hồ');
});

test('asks before leaving unsaved changes', async () => {
  await open();
  await type('Unit', 'B1-02');
  await goBack();
  await press('Keep editing');
  expect(navigation.getCurrentRoute().name).toBe('Form');
  await goBack();
  await press('Discard');
  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('does not ask when nothing was typed', async () => {
  await open();
  await goBack();
  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('does not ask when a successful submit leaves the screen', async () => {
  await open(jest.fn(() => navigation.goBack()));
  await type('Unit', 'B1-02');
  await press('Save');
  expect(navigation.getCurrentRoute().name).toBe('List');
});
