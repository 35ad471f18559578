import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { instance } from './backend.js';

/** What a user does in the app, for browser tests. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  button = (name) => this.page.getByRole('button', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  toggle = (name) => this.page.getByRole('switch', { name, exact: true });
  tab = (name) => this.page.getByRole('tab', { name });
  field = (name) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  inDialog = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  titles = () => this.page.getByTestId('card-title').filter({ visible: true });
  card = (title) => this.page.getByTestId('card').filter({ visible: true, hasText: title });
  saveHeart = (title) => this.button(`Save ${title}`);
  savedHeart = (title) => this.button(`Remove ${title} from favorites`);

  press = (name) => this.button(name).click();
  openTab = (name) => this.tab(name).click();
  openCard = (title) => this.card(title).getByTestId('card-title').click();
  search = (text) => this.field('Search by title').fill(text);
  sees = (text) => expect(this.text(text).first()).toBeVisible();

  /** Opens a route, and waits for its screen. */
  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.page).toHaveTitle(/· Foothold/);
  }

  /** Runs the page as a slow phone would. */
  async throttle() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  }

  reload = () => this.open(this.page.url());

  /** The titles from top to bottom. The list recycles views, so the document's order says nothing. */
  async lists(titles) {
    const read = (nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent);
    await expect.poll(() => this.titles().evaluateAll(read)).toEqual(titles);
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async submitSignIn({ email, password }) {
    await this.fill({ Email: email, Password: password });
    await this.press('Sign in');
    await expect(this.field('Password')).toBeHidden();
  }

  /** Signs in from the Profile tab, and ends on the given one. */
  async signIn(member, tab = 'Feed') {
    if (this.page.url() === 'about:blank') await this.open();
    await this.openTab('Profile');
    await this.press('Sign in');
    await this.submitSignIn(member);
    await expect(this.button('Sign out')).toBeVisible();
    await this.openTab(tab);
  }

  /** Scrolls down as a reader would until the target shows. `onStep` runs at each stop. */
  async scrollTo(target, onStep) {
    await this.page.mouse.move(160, 480);
    const inSight = (nodes) =>
      nodes.some((node) => {
        const { x, y, width, height } = node.getBoundingClientRect();
        const hit = document.elementFromPoint(x + width / 2, y + height / 2);
        return node.contains(hit) || Boolean(node.closest('[data-row]')?.contains(hit));
      });
    const step = async () => {
      if (await target.evaluateAll(inSight)) return true;
      await onStep?.();
      await this.page.mouse.wheel(0, 300);
      await this.settle();
      return false;
    };
    await expect.poll(step, { intervals: [0], timeout: 60_000 }).toBe(true);
    await onStep?.();
  }

  async swipeAway(title) {
    const { y, height } = await this.card(title).boundingBox();
    await this.page.mouse.move(300, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(60, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** The text of the file that a click on the control gives. */
  async download(control) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
    return readFile(await file.path(), 'utf8');
  }

  /** Makes the Feed throw while it draws, by breaking for a moment the tag that marks found words. */
  async crashFeed() {
    await expect(this.titles().first()).toBeVisible();
    const mend = await this.page.evaluateHandle(() => {
      const create = document.createElement.bind(document);
      document.createElement = (tag) => create(tag === 'span' ? 'no such tag' : tag);
      return () => delete document.createElement;
    });
    await this.search('camp');
    await this.sees('Something went wrong');
    await mend.evaluate((restore) => restore());
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    await this.sees('Offline');
  }

  goOnline = () => this.page.context().setOffline(false);

  /** Handles matching calls to the server. Gives a function that ends this. */
  async intercept(path, handle, options) {
    const matches = (url) => url.href.startsWith(instance.url) && url.pathname.includes(path);
    await this.page.route(matches, handle, options);
    return () => this.page.unroute(matches, handle);
  }

  /** The device claims to be online, but these calls fail. */
  breakCalls = (path = '') => this.intercept(path, (route) => route.abort());

  hangCalls = (path = '') => this.intercept(path, () => {});

  /** These calls reach the server, but their replies never come back. Takes `{ times }`. */
  loseReplies = (path, options) =>
    this.intercept(path, (route) => route.fetch().then(() => route.abort()), options);

  /** Collects the bodies of matching calls as they are made. */
  watchCalls(path) {
    const bodies = [];
    this.page.on('request', (request) => {
      if (request.url().includes(path)) bodies.push(request.postDataJSON());
    });
    return bodies;
  }

  /** Waits until what is pending has been drawn. Chromium can skip an idle callback that has no timeout. */
  settle = () =>
    this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 250 }));
      await new Promise(requestAnimationFrame);
    });

  storedKeys = () => this.page.evaluate(() => Object.keys(localStorage));

  foreground = () =>
    this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  /** Makes the stored access token look as it does after a night in a pocket. */
  expireAccessToken = () =>
    this.page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.endsWith('|session'));
      localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), expires_at: 1 });
    });
}
