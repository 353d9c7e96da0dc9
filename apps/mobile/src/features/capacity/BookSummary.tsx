import { space } from '@spinehound/tokens';
import type { WantedBook } from '@spinehound/types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GeneratedCover } from '../../components/GeneratedCover';
import { Panel } from '../../components/Panel';
import { BookCountdown } from './BookCountdown';

export function BookSummary({ book, caption }: { book: WantedBook; caption: string }) {
  return (
    <Panel style={styles.summary}>
      <GeneratedCover title={book.title} width={32} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {book.title}
        </AppText>
        <AppText variant="small" color="muted">
          {caption}
        </AppText>
      </View>
      <BookCountdown wantedBookId={book.id} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1 },
});
