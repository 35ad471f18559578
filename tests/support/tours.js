// Walks through every screen and state, calling `visit(name)` at each.
// The screenshots and the accessibility test both take these tours.
import { sampleItems } from '../../dev/sampleItems.js';
import { localToday } from '../../src/domain/dates.js';
import { selectFeed } from '../../src/domain/feed/feed.js';
import { createMember, insertItems } from './backend.js';
import { expect, test } from './flowTest.js';
import { addFavorites, addNotices, archive, inDays } from './records.js';

const insertSamples = async () =>
  selectFeed(
    (await insertItems(sampleItems(localToday()))).filter(({ status }) => status === 'published'),
    { today: localToday() },
  );

const LONG_TEXT = [
  {
    title:
      'International Interdisciplinary Summer Research Fellowship in Computational Neuroscience and Biomedical Engineering for Undergraduates',
    organizer:
      'The Joint Committee of Northern Universities for the Advancement of Early-Career Research',
    category: 'scholarship',
    deadline: inDays(12),
    startDate: inDays(340),
    endDate: inDays(420),
    links: [
      {
        label: 'Application form and eligibility rules',
        url: 'https://applications.fellowships.northern-universities.example.org/a',
      },
    ],
  },
  {
    title: '全国大学生数学建模竞赛暨人工智能优秀大学生夏令营',
    category: 'olympiad',
    deadline: inDays(13),
  },
  { title: 'دورة مجانية في أساسيات البرمجة وعلوم الحاسوب (2027)', deadline: inDays(20) },
];

const loading = (app) => expect(app.page.getByRole('progressbar').first()).toBeVisible();

const TOURS = {
  async 'feed states'({ app }, visit) {
    await app.open();
    await app.sees('No opportunities yet');
    await visit('feed-empty');
    await app.hangCalls();
    await app.reload();
    await loading(app);
    await visit('feed-loading');
    await app.breakCalls();
    await app.reload();
    await app.sees('Retry');
    await visit('feed-error');
  },

  async guest({ app }, visit) {
    const items = await insertSamples();
    await app.open();
    await app.sees(items[1].title);
    await visit('feed');
    await app.openCard(items[1].title);
    await app.sees('About');
    await visit('detail');
    await app.press('Share');
    await visit('detail-share');
    await app.press('Cancel');
    await app.press('Back');
    await app.search('quidditch');
    await app.sees('Nothing matches');
    await visit('feed-no-match');
    for (const tab of ['Favorites', 'Notifications', 'Profile']) {
      await app.openTab(tab);
      await visit(`${tab.toLowerCase()}-guest`);
    }
    await app.text('Privacy').click();
    await visit('privacy');
    await app.open('/opportunity/unknown');
    await app.sees('See other opportunities');
    await visit('detail-gone');
  },

  async 'long text'({ app }, visit) {
    await insertItems(LONG_TEXT);
    await app.open();
    await app.sees(LONG_TEXT[0].title);
    await visit('feed-long-text');
    await app.openCard(LONG_TEXT[0].title);
    await app.sees('About');
    await visit('detail-long-text');
  },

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

  async 'new member'({ app }, visit) {
    await insertSamples();
    await app.signIn(await createMember());
    await visit('feed-new-member');
    await app.text('Choose your alerts').click();
    await visit('feed-choose-alerts');
    await app.openTab('Favorites');
    await app.sees('Browse the feed');
    await visit('favorites-empty');
    await app.openTab('Notifications');
    await app.sees('No notifications yet');
    await visit('notifications-empty');
    await app.openTab('Profile');
    await visit('profile');
    await app.page.evaluate(() => (localStorage['fake-push-permission'] = 'denied'));
    await app.foreground();
    await app.sees('Open settings');
    await visit('profile-push-denied');
    await app.button('Delete account').scrollIntoViewIfNeeded();
    await visit('profile-end');
    await app.press('Delete account');
    await visit('profile-delete');
  },

  async member({ app }, visit) {
    const items = await insertSamples();
    const [closed] = await insertItems([
      { title: 'Winter School of Statistics', deadline: inDays(-2), startDate: inDays(40) },
    ]);
    const member = await createMember();
    await addFavorites(member, [items[2], items[5], items[9], items[14], closed]);
    await addNotices(member, [items[2]], { kind: 'deadline_soon' });
    await addNotices(member, [items[11]]);
    await addNotices(member, [items[7], items[12]], { daysAgo: 1, read: true });
    await Promise.all([items[14], items[12]].map(archive));
    await app.signIn(member, 'Favorites');
    await app.sees('Next deadline');
    await visit('favorites');
    await app.scrollTo(app.text('Closed (1)'));
    await app.text('Closed (1)').click();
    await app.scrollTo(app.text(closed.title));
    await visit('favorites-closed');
    await app.openCard(items[14].title);
    await visit('detail-archived');
    await app.press('Back');
    await app.openTab('Notifications');
    await app.sees('Yesterday');
    await visit('notifications');
    await app.openTab('Feed');
    await app.press('Dismiss');
    await app.goOffline();
    await app.saveHeart(items[0].title).click();
    await visit('feed-offline');
  },

  async editor({ app }, visit) {
    await insertSamples();
    const [item] = await insertItems([
      {
        title: 'Autumn Robotics Day',
        category: 'event',
        deadline: null,
        startDate: inDays(-9),
        endDate: inDays(-8),
      },
    ]);
    await app.signIn(await createMember({ editor: true }), 'Editor');
    await app.text('Published').click();
    await app.sees(item.title);
    await visit('editor-list');
    await app.openCard(item.title);
    await app.sees('Save changes');
    await visit('editor-form');
    await app.button('Delete').scrollIntoViewIfNeeded();
    await visit('editor-form-end');
    await app.press('Delete');
    await visit('editor-delete');
    await app.press('Cancel');
    await app.goOffline();
    await app.field('Deadline').scrollIntoViewIfNeeded();
    await app.press('Save changes');
    await visit('editor-offline');
    await app.goOnline();
    await app.press('Back');
    await app.press('New');
    await app.press('Publish');
    await app.sees('Enter a title');
    await visit('editor-errors');
  },

  async trouble({ app, errors, unsetSite }, visit) {
    await app.page.goto(unsetSite.url);
    await app.sees('EXPO_PUBLIC_SUPABASE_URL');
    await visit('setup');
    const [item] = await insertItems([{}]);
    await app.intercept('feed_page', async (route) =>
      route.fulfill({ response: await route.fetch(), json: [{ ...item, category: 'unheard of' }] }),
    );
    await app.open();
    await app.sees('Something went wrong');
    await visit('crash');
    expect(errors.splice(0)).not.toEqual([]);
  },
};

/** Declares one test for each tour. `inspect(app, name)` runs at each stop, in both themes. */
export function takeTours(inspect) {
  for (const [title, tour] of Object.entries(TOURS)) {
    test(title, async ({ app, errors, unsetSite }) => {
      await app.page.emulateMedia({ reducedMotion: 'reduce' });
      await tour({ app, errors, unsetSite }, async (name) => {
        for (const colorScheme of ['dark', 'light']) {
          await app.page.emulateMedia({ colorScheme });
          await app.settle();
          await inspect(app, `${name}-${colorScheme}`);
        }
      });
    });
  }
}
