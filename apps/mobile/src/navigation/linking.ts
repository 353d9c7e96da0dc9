import type { LinkingOptions } from '@react-navigation/native';
import { accountPaths } from './AccountStack';
import { authPaths } from './AuthStack';
import { booksPaths } from './BooksStack';
import { librariesPaths } from './LibrariesStack';
import type { RootStackParams } from './params';
import { scanPaths } from './ScanStack';

export function createLinking(apiUrl: string): LinkingOptions<RootStackParams> {
  return {
    prefixes: [apiUrl, 'spinehound://'],
    config: {
      screens: {
        Tabs: {
          screens: {
            BooksTab: { initialRouteName: 'BookList', screens: booksPaths },
            ScanTab: { initialRouteName: 'Scan', screens: scanPaths },
            LibrariesTab: { initialRouteName: 'Libraries', screens: librariesPaths },
            AccountTab: { initialRouteName: 'Account', screens: accountPaths },
          },
        },
        Auth: { initialRouteName: 'SignIn', screens: authPaths },
        SharedLibrary: 's/:token',
        Privacy: 'privacy',
      },
    },
  };
}
