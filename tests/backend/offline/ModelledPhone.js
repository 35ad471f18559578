import { Phone } from './Phone.js';

let linesWritten = 0;

/** A phone that knows which values each of its fields may rightly have. */
export class ModelledPhone extends Phone {
  lastPick = 0;
  lines = { stored: [], unstored: [] };
  hasLostWrites = false;

  static async with(member, fields, settings) {
    const phone = Object.assign(new ModelledPhone(), settings);
    // `shown` is what may show now, and `stored` what may show after a kill.
    phone.models = fields.map((field) => {
      const first = [field.values[0]];
      return { field, shown: first, stored: first };
    });
    await phone.start(member);
    await phone.sync();
    return phone;
  }

  async openTab() {
    return Object.assign(await super.openTab(), { models: this.models, lines: this.lines });
  }

  changeField(pick = this.lastPick, options) {
    this.lastPick = pick;
    const model = this.models[pick];
    const { values, isOneWay, shown, set } = model.field;
    const value = values[isOneWay ? 1 : (values.indexOf(shown(this)) + 1) % values.length];
    Object.assign(model, { shown: [value], stored: [...model.stored, value] });
    return set(this, value, options);
  }

  addLine(item) {
    const line = `Line ${(linesWritten += 1)}`;
    this.lines.unstored.push(line);
    return this.edit(item, 'note', `${this.data.favorite(item.id).note}\n${line}`);
  }

  flip(name) {
    this[name] = !this[name];
    this.hasLostWrites ||= this.brokenDisk;
    return this.wake();
  }

  /** Without its caches a phone shows the truth again only once it has heard from the server. */
  async #catchUp() {
    const { online } = this;
    for (const request of this.abandoned) await request.arrive();
    await this.reconnect();
    await this.sync();
    Object.assign(this, { online, hasLostWrites: this.brokenDisk });
  }

  async kill() {
    this.models.forEach((model) => (model.shown = model.stored));
    this.lines.unstored = [];
    await this.start();
    if (this.hasLostWrites) await this.#catchUp();
  }

  async lendTo(stranger) {
    if (this.brokenDisk) return;
    const { member } = this;
    await this.switchTo(stranger);
    expect([this.data.unsent(), this.data.favorites(), this.data.profile()]).toEqual([
      0,
      [],
      undefined,
    ]);
    await this.switchTo(member);
    await this.#catchUp();
  }

  recover() {
    this.brokenDisk = false;
    this.data.endHolds();
    return this.reconnect();
  }

  checkShown() {
    for (const { field, shown } of this.models) {
      if (field.shown) expect(shown).toContain(field.shown(this));
    }
    if (this.brokenDisk || this.diskSteps.length > 0) return;
    this.models.forEach((model) => (model.stored = model.shown));
    this.lines.stored.push(...this.lines.unstored.splice(0));
  }

  checkAgainst(state, sharedItem) {
    for (const { field, shown } of this.models) {
      expect(shown).toContain(field.stored(state));
      if (field.shown) expect(field.shown(this)).toBe(field.stored(state));
    }
    const { note, steps } = state.favorites[sharedItem.id];
    expect(this.data.favorite(sharedItem.id)).toMatchObject({ note, steps });
    expect(note.split('\n')).toEqual(expect.arrayContaining(Object.values(this.lines).flat()));
  }
}
