export const ShareService = {
  textAction: { label: 'Copy as text', icon: 'copy-outline', confirmation: 'Copied' },

  shareText: async (message) => navigator.clipboard.writeText(message),

  async shareCalendar(name, buildContent) {
    const href = URL.createObjectURL(new Blob([buildContent()], { type: 'text/calendar' }));
    Object.assign(document.createElement('a'), { href, download: `${name}.ics` }).click();
    URL.revokeObjectURL(href);
  },
};
