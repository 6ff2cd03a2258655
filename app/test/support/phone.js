import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createClient } from '../../api/client';
import { App } from '../../App';
import { serverUrl } from '../../services/serverUrl';
import { credentials } from '../../services/session/credentials';

export const PASSWORD = 'a long enough password';

/** A new account, with an `http` client that acts as that person from elsewhere. */
export async function signUp(role, displayName) {
  const account = { role, displayName, email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { token, user } = await createClient({ baseUrl: serverUrl }).post('/auth/sign-up', account);
  return { ...user, token, http: createClient({ baseUrl: serverUrl, getToken: () => token }) };
}

/** Starts the whole app, signed in as `person` if there is one. */
export async function launch(person) {
  if (person)
    await Promise.all([credentials.saveToken(person.token), credentials.saveLastUser(person.id)]);
  return render(<App />);
}

export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
