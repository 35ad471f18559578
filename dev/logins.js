export const MEMBER = {
  email: 'member@foothold.test',
  password: 'member-demo-1',
  displayName: 'Amina Sadykova',
};

export const EDITOR = {
  email: 'editor@foothold.test',
  password: 'editor-demo-1',
  displayName: 'Tomás Ferreira',
  editor: true,
};
