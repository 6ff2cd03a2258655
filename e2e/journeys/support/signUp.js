import { expect } from '@playwright/test';
import { PASSWORD } from '../../../server/test/support/person.js';
import { withChat } from './chat.js';

/** Makes an account from the Sign in screen. Its email is `<role>@example.com`. */
export async function signUp(phone, role, name) {
  await phone.tap('Sign up');
  await phone.radio(new RegExp(role)).click();
  await phone.fill({ 'Your name': name, Email: `${role}@example.com`, Password: PASSWORD });
  await phone.tap('Create account');
  await expect(phone.tab('Profile')).toBeVisible();
  return withChat(phone);
}
