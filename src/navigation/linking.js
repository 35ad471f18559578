import { AppService } from '../services/device/AppService';

export const linking = {
  prefixes: AppService.linkPrefixes(),
  config: {
    // Puts the tabs under a screen opened by link, so there is a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: '',
          Favorites: 'favorites',
          Notifications: 'notifications',
          Profile: 'profile',
          Editor: 'editor',
        },
      },
      Detail: 'opportunity/:id',
      Import: 'editor/import',
      EditorForm: 'editor/:id',
      Privacy: 'privacy',
      SignIn: 'sign-in',
    },
  },
};
