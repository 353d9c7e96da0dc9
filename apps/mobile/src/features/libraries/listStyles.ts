import { space } from '@spinehound/tokens';
import { StyleSheet } from 'react-native';

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingBottom: space.xxl },
});
