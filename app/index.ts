// Hermes has no Intl.PluralRules, which the text catalogues need as they load.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import settings from './app.json';
import { App } from './src/shell/App';

AppRegistry.registerComponent(settings.name, () => App);
