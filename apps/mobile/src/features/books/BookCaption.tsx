import type { BookValues } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

interface Props extends BookValues {
  muted?: boolean;
}

/** The text of a book row. `children` are its tags. */
export function BookCaption({ title, author, muted, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.caption}>
      <AppText variant="strong" color={muted ? 'muted' : 'text'} numberOfLines={2}>
        {title}
      </AppText>
      {author ? (
        <AppText variant="small" color="muted" numberOfLines={1}>
          {author}
        </AppText>
      ) : null}
      <View style={styles.tags}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, gap: space.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xxs },
});
