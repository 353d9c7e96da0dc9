// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from '../app.json';

export function registerApp(app: ReactElement): void {
  const Root = () => app;
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
