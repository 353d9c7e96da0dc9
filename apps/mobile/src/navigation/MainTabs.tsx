import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BillingProvider } from '../features/billing/BillingProvider';
import { CapacityProvider } from '../features/capacity/CapacityProvider';
import { useWindowClass } from '../responsive/useWindowClass';
import { AccountStack } from './AccountStack';
import { BooksStack } from './BooksStack';
import { LibrariesStack } from './LibrariesStack';
import type { TabParams } from './params';
import { ScanStack } from './ScanStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  const { t } = useTranslation();
  const tabBarPosition = useWindowClass() === 'compact' ? 'bottom' : 'left';
  return (
    <BillingProvider>
      <CapacityProvider>
        <Tabs.Navigator
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
          screenOptions={{ headerShown: false, tabBarPosition }}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tabs.Screen
            name="BooksTab"
            component={BooksStack}
            options={{ title: t('tabs.bookList') }}
          />
          <Tabs.Screen name="ScanTab" component={ScanStack} options={{ title: t('tabs.scan') }} />
          <Tabs.Screen
            name="LibrariesTab"
            component={LibrariesStack}
            options={{ title: t('tabs.libraries') }}
          />
          <Tabs.Screen
            name="AccountTab"
            component={AccountStack}
            options={{ title: t('tabs.account') }}
          />
        </Tabs.Navigator>
      </CapacityProvider>
    </BillingProvider>
  );
}
