import { sharedLibrarySchema, type SharedLibrary } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useApiResource } from '../../hooks/useApiResource';
import { useReturnToApp, useRootNavigation } from '../../navigation/useRootNavigation';
import { useIsSignedIn } from '../../session/useIsSignedIn';
import { useSessionManager } from '../../session/useSessionManager';
import { ShelfList } from '../libraries/ShelfList';
import type { LibraryCounts } from '../libraries/useLibraryCounts';
import { useLibraryFormatters } from '../libraries/useLibraryFormatters';
import { SharedLibraryStatus } from './SharedLibraryStatus';

function countContents({ shelves }: SharedLibrary): LibraryCounts {
  const bookCount = shelves.reduce((count, shelf) => count + shelf.books.length, 0);
  return { shelfCount: shelves.length, bookCount };
}

export function SharedLibraryView({ token }: { token: string }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { formatSummary } = useLibraryFormatters();
  const { publicApi } = useSessionManager();
  const navigation = useRootNavigation();
  const returnToApp = useReturnToApp();
  const hasBackButton = useIsSignedIn() || navigation.canGoBack();
  const path = `/shared/${encodeURIComponent(token)}`;
  const { value, error, retryLoad } = useApiResource(publicApi, path, sharedLibrarySchema);
  // A reload fails when the link has been revoked since the first load.
  const library = error ? undefined : value;
  const shelves = library?.shelves ?? [];

  return (
    <Screen
      layout={shelves.length > 0 ? 'list' : 'scroll'}
      title={library?.name ?? t('common:screens.sharedLibrary')}
      subtitle={library && t('view.subtitle', { summary: formatSummary(countContents(library)) })}
      onBack={hasBackButton ? returnToApp : undefined}
      actions={
        !hasBackButton && (
          <Touchable aria-label={t('view.openApp')} onPress={returnToApp} style={styles.brand}>
            <BrandMark size={40} />
          </Touchable>
        )
      }
    >
      {shelves.length > 0 ? (
        <ShelfList shelves={shelves} />
      ) : (
        <SharedLibraryStatus isLoaded={library !== undefined} error={error} onRetry={retryLoad} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', justifyContent: 'center' } });
