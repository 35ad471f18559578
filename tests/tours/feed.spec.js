import { createMember, insertItem, insertItems } from '../support/backend.js';
import { expect } from '../support/flowTest.js';
import { inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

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

takeTours({
  async 'feed states'({ app }, visit) {
    await app.open();
    await app.sees('No opportunities yet');
    await visit('feed-empty');
    await app.hangCalls();
    await app.reload();
    await loading(app);
    await visit('feed-loading');
    await app.breakCalls('feed_page');
    await app.reload();
    await app.sees('Retry');
    await visit('feed-error');
  },

  async feed({ app }, visit) {
    const items = await insertSamples();
    await app.open();
    await app.sees(items[1].title);
    await visit('feed');
    await app.search('quidditch');
    await app.sees('Nothing matches');
    await visit('feed-no-match');
    await app.search('');
    await app.signIn(await createMember());
    await app.goOffline();
    await app.saveHeart(items[0].title).click();
    await visit('feed-offline');
  },

  async 'feed views'({ app }, visit) {
    await Promise.all([app.page.waitForResponse(/count_new_items/), app.open()]);
    await insertSamples();
    await insertItem({
      title: 'Open Data Fellowship',
      category: 'grant',
      organizer: 'Kestrel Maps',
      deadline: inDays(1),
    });
    await app.reload();
    await app.press('Newest, 1 new');
    await app.sees('Open Data Fellowship');
    await visit('feed-newest');
    await app.press('Starting soon');
    await app.sees('Study Abroad Fair');
    await visit('feed-starting');
    await app.press('Closing soon');
    await app.scrollTo(app.text('Ended'));
    await visit('feed-undated');
    await app.search('software intern');
    await app.sees('Nothing matches');
    await visit('feed-only-related');
    await app.search('science');
    await app.sees('Summer School in Climate Science');
    await visit('feed-related');
    await app.openCard('Summer School in Climate Science');
    await app.press('More from Fjordline Polar Centre');
    await app.sees('From Fjordline Polar Centre');
    await visit('feed-organizer');
    await app.press('Stop showing only Fjordline Polar Centre');
    await app.goOffline();
    await app.search('olymp');
    await app.sees('Searched only what’s on this device');
    await visit('feed-offline-search');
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
});
