import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { size, space } from '@spinehound/tokens';
import BookMarked from 'lucide-react-native/icons/book-marked';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { View } from 'react-native';
import { BrandMark } from '../components/BrandMark';
import type { Glyph } from '../components/Icon';
import { useWindowClass } from '../responsive/useWindowClass';
import { createThemedStyles } from '../theme/createThemedStyles';
import { TabBarItem } from './TabBarItem';

const TAB_ICONS: Record<string, Glyph> = {
  BooksTab: BookMarked,
  ScanTab: ScanSearch,
  LibrariesTab: LibraryBig,
  AccountTab: CircleUserRound,
};

/** The tabs as a bottom bar, a rail or a sidebar, by window width. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const windowClass = useWindowClass();

  function selectTab({ key, name }: { key: string; name: string }) {
    // The focused tab's stack pops to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const items = state.routes.map((route, index) => (
    <TabBarItem
      key={route.key}
      label={descriptors[route.key]?.options.title}
      icon={TAB_ICONS[route.name]}
      selected={index === state.index}
      horizontal={windowClass === 'expanded'}
      onPress={() => selectTab(route)}
    />
  ));

  if (windowClass === 'compact') {
    return (
      <View role="navigation" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.bottomItems}>
          {items}
        </View>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[styles.sideBar, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <View style={styles.brand}>
        <BrandMark showName={windowClass === 'expanded'} />
      </View>
      <View role="tablist" style={styles[windowClass]}>
        {items}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bottomItems: { flexDirection: 'row', justifyContent: 'space-around' },
  sideBar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  brand: { paddingHorizontal: space.xl, paddingVertical: space.xxl },
  medium: { width: size.rail, gap: space.xs },
  expanded: { width: size.sidebar, gap: space.xs, paddingHorizontal: space.md },
}));
