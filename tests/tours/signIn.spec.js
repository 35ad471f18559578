import { createMember, insertItem } from '../support/backend.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'signing in'({ app }, visit) {
    const [member, item] = await Promise.all([createMember(), insertItem()]);
    await app.open();
    await app.saveHeart(item.title).click();
    await app.sees('Forgot password?');
    await visit('sign-in');
    await app.fill({ Email: member.email, Password: 'not this one' });
    await app.press('Sign in');
    await app.sees('Wrong email or password.');
    await visit('sign-in-error');
    await app.press('Create an account');
    await visit('sign-up');
    await app.press('I already have an account');
    await app.press('Email me a code');
    await visit('sign-in-ask-code');
    await app.press('Send code');
    await app.sees('Check your email');
    await visit('sign-in-code');
    await app.press('Change address');
    await app.press('Use a password instead');
    await app.press('Forgot password?');
    await app.press('Send code');
    await app.sees('Set a new password');
    await visit('sign-in-reset');
  },
});
