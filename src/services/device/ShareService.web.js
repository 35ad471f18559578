export const ShareService = {
  textAction: { label: 'Copy as text', icon: 'copy', confirmation: 'Copied' },

  shareText: async (message) => navigator.clipboard.writeText(message),

  async shareFile(name, mimeType, content) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async forgetFiles() {},
};
