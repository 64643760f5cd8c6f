import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenNotice() {
  const navigation = useNavigation();
  return useCallback((noticeId) => navigation.navigate('NoticeDetail', { noticeId }), [navigation]);
}
