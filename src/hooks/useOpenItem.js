import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('Detail', { id }), [navigation]);
}
