import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { changePassword, requestReset, resetPassword } from '../../services/accounts';
import { ApiFailure } from '../../services/failure';
import { beginSession } from '../../store/session';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

jest.mock('../../services/accounts');
jest.mock('../../store/session', () => ({ beginSession: jest.fn() }));

function show(element) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByLabelText(name));

test('a reset asks for the email, then the code, and signs in', async () => {
  resetPassword.mockResolvedValue({ token: 'session' });
  show(<ResetPasswordScreen />);
  await type('Email', 'me@example.com ');
  press('Send code');
  await type('Code', '1234');
  expect(requestReset).toHaveBeenCalledTimes(1);

  await type('New password', 'a long password');
  press('Save and sign in');
  expect(screen.getByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
  await type('Code', '1234 5678');
  press('Save and sign in');
  await waitFor(() => expect(beginSession).toHaveBeenCalledWith({ token: 'session' }));
  expect(resetPassword.mock.calls).toEqual([
    [{ email: 'me@example.com', code: '1234 5678', password: 'a long password' }],
  ]);
});

test('a refused change shows why and keeps what was typed', async () => {
  const navigation = { isFocused: () => true, goBack: jest.fn() };
  changePassword.mockRejectedValueOnce(new ApiFailure('refused', 'Not your password.'));
  show(<ChangePasswordScreen navigation={navigation} />);
  await type('Current password', 'wrong');
  await type('New password', 'a long password');
  press('Save password');
  expect(await screen.findByText('Not your password.')).toBeOnTheScreen();

  await type('Current password', 'right');
  press('Save password');
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(changePassword).toHaveBeenLastCalledWith({
    currentPassword: 'right',
    password: 'a long password',
  });
});
