import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const AboutService = {
  version: Constants.expoConfig?.version,
  platform: Platform.OS,
};
