import { randomUUID } from 'node:crypto';
import { connectAsGuest } from '../../../scripts/lib/supabaseClients.js';
import { instance } from '../../support/backend.js';
import { expect } from '../../support/flowTest.js';

export const newAddress = () => `new-${randomUUID().slice(0, 13)}@example.org`;

export async function startSignIn(app, link) {
  await app.open('/profile');
  await app.press('Sign in');
  if (link) await app.press(link);
}

export async function signUp(app, email, password = randomUUID()) {
  await startSignIn(app, 'Create an account');
  await app.fill({ Email: email, Password: password });
  await app.press('Sign up');
}

export async function sendCode(app, email) {
  await app.fill({ Email: email });
  await app.press('Send code');
}

export async function expectSignedIn(app, email) {
  await expect(app.button('Sign out')).toBeVisible();
  await app.sees(email);
}

export const opensAccount = async (project, credentials) =>
  !(await connectAsGuest(project).auth.signInWithPassword(credentials)).error;

/** Sends the app's calls to the instance that has e-mail confirmation on, and gives that instance. */
export async function turnConfirmationOn(app) {
  const confirming = JSON.parse(process.env.FOOTHOLD_CONFIRMING_SUPABASE);
  await app.intercept('', async (route) => {
    const request = route.request();
    const headers = JSON.stringify(request.headers()).replaceAll(
      instance.publishableKey,
      confirming.publishableKey,
    );
    const url = request.url().replace(instance.url, confirming.url);
    await route.fulfill({ response: await route.fetch({ url, headers: JSON.parse(headers) }) });
  });
  return confirming;
}

/** Something between the app and the server answers these calls. Gives a function that ends this. */
export const answerCalls = (app, path, reply) =>
  app.intercept(path, (route) => route.fulfill(reply));
