import { createMember } from '../support/backend.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'signing in'({ app }, visit) {
    const member = await createMember();
    await app.open('/favorites');
    await app.press('Sign in');
    await visit('sign-in');
    await app.fill({ Email: member.email, Password: 'not this one' });
    await app.press('Sign in');
    await app.sees('Wrong email or password.');
    await visit('sign-in-error');
    await app.press('Create an account');
    await visit('sign-up');
    await app.press('I already have an account');
    await app.press('Forgot password?');
    await app.press('Send code');
    await app.sees('Set a new password');
    await visit('sign-in-reset');
  },
});
