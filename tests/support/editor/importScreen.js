/** Gives the Import screen a file. */
export async function chooseFile(app, contents, name = 'season.csv') {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose a file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

export const pick = (app, group, name) =>
  app.page
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name, exact: true })
    .click();

export const checkbox = (app, name) => app.page.getByRole('checkbox', { name, exact: true });
