import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountStackParams } from './AccountStack';
import type { AuthStackParams } from './AuthStack';
import type { BooksStackParams } from './BooksStack';
import type { LibrariesStackParams } from './LibrariesStack';
import type { ScanStackParams } from './ScanStack';

export type TabParams = {
  BooksTab: NavigatorScreenParams<BooksStackParams>;
  ScanTab: NavigatorScreenParams<ScanStackParams>;
  LibrariesTab: NavigatorScreenParams<LibrariesStackParams>;
  AccountTab: NavigatorScreenParams<AccountStackParams>;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Auth: NavigatorScreenParams<AuthStackParams> | undefined;
  SharedLibrary: { token: string };
  Privacy: undefined;
};
